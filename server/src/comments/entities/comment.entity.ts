import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('comments')
export class CommentEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  recipeId!: string;

  @Column('uuid')
  authorId!: string;

  /** Null once the comment is removed. */
  @Column('text', { nullable: true })
  text!: string | null;

  @Column({ type: 'boolean', insert: false, update: false })
  deleted!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
