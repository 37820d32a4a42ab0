import { Column, Entity, PrimaryColumn, VirtualColumn } from 'typeorm';
import type { PublicProfile } from '../../../../shared/schemas/profile';

@Entity('comments')
export class CommentEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  recipeId!: string;

  @Column('uuid')
  authorId!: string;

  @VirtualColumn('json', {
    query: comment => `public_profile(${comment}.author_id)`,
  })
  author!: PublicProfile;

  /** Null once the comment is removed. */
  @Column('text', { nullable: true })
  text!: string | null;

  @Column({ type: 'boolean', insert: false, update: false })
  deleted!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
