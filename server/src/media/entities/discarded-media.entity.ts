import { Entity, PrimaryColumn } from 'typeorm';

/** A photo whose row is gone and whose files are yet to go. */
@Entity('discarded_media')
export class DiscardedMediaEntity {
  @PrimaryColumn('uuid')
  id!: string;
}
