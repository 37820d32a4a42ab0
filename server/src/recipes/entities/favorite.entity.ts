import { Entity, PrimaryColumn } from 'typeorm';

@Entity('favorites')
export class FavoriteEntity {
  @PrimaryColumn('uuid')
  recipeId!: string;

  @PrimaryColumn('uuid')
  userId!: string;
}
