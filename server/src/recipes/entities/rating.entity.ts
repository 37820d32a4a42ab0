import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('ratings')
export class RatingEntity {
  @PrimaryColumn('uuid')
  recipeId!: string;

  @PrimaryColumn('uuid')
  userId!: string;

  @Column('integer')
  stars!: number;

  @Column('timestamptz')
  updatedAt!: Date;
}
