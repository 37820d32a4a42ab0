import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The id of a category that merged into another of its name. */
@Entity('category_aliases')
export class CategoryAliasEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('uuid')
  categoryId!: string;
}
