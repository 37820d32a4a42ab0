import { DefaultNamingStrategy } from 'typeorm';

/** Maps an entity's `ownerId` to the column `owner_id`. */
export class SnakeNamingStrategy extends DefaultNamingStrategy {
  override columnName(property: string, customName: string | undefined) {
    return customName ?? property.replace(/[A-Z]/g, '_$&').toLowerCase();
  }
}
