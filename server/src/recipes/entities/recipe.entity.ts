import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { SourceType, Visibility } from '../../../../shared/schemas/recipe';

@Entity('recipes')
export class RecipeEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('text')
  title!: string;

  @Column('integer')
  servings!: number;

  @Column('text', { nullable: true })
  yieldText!: string | null;

  @Column('integer', { nullable: true })
  prepMin!: number | null;

  @Column('integer', { nullable: true })
  cookMin!: number | null;

  @Column('text', { nullable: true })
  tips!: string | null;

  @Column('text')
  sourceType!: SourceType;

  @Column('text', { nullable: true })
  sourceUrl!: string | null;

  @Column('uuid', { nullable: true })
  photoId!: string | null;

  @Column('uuid', { nullable: true })
  sourceImageId!: string | null;

  @Column('uuid', { nullable: true })
  copiedFromId!: string | null;

  @Column('text')
  visibility!: Visibility;

  /** When the recipe last went from public to private. */
  @Column('timestamptz', { nullable: true })
  hiddenAt!: Date | null;

  /** Grows with every change of content or visibility. */
  @Column('integer')
  revision!: number;

  /** The revision at which the content last changed. */
  @Column('integer')
  contentRevision!: number;

  @Column('uuid')
  lastWriteId!: string;

  /** The sign-in that saved this version, if it named no base. */
  @Column('uuid', { nullable: true })
  baselessSessionId!: string | null;

  /** The title's words, folded for search. */
  @Column('text', { select: false })
  searchTitle!: string;

  /** The title's and the ingredients' words, folded for search. */
  @Column('text', { select: false })
  searchText!: string;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;
}
