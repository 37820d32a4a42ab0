import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { Draft } from '../../../../shared/schemas/recipe';

/** The version that lost when two phones changed one recipe. */
@Entity('lost_versions')
export class LostVersionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  recipeId!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('jsonb')
  draft!: Draft;

  /** These two keep the draft's pictures from being swept. */
  @Column('uuid', { nullable: true })
  photoId!: string | null;

  @Column('uuid', { nullable: true })
  sourceImageId!: string | null;

  @Column('timestamptz')
  updatedAt!: Date;
}
