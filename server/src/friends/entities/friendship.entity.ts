import { Column, Entity, PrimaryGeneratedColumn, VirtualColumn } from 'typeorm';
import type { Friendship } from '../../../../shared/schemas/friends';
import type { PublicProfile } from '../../../../shared/schemas/profile';

/** Two cooks share at most one row, whoever asked. */
@Entity('friendships')
export class FriendshipEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  requesterId!: string;

  @Column('uuid')
  addresseeId!: string;

  @Column('text')
  status!: Friendship['status'];

  /** The party who isn't the reader. */
  @VirtualColumn('json', {
    query: row => `public_profile(
      coalesce(nullif(${row}.requester_id, current_user_id()), ${row}.addressee_id))`,
  })
  cook!: PublicProfile;

  @Column('timestamptz')
  createdAt!: Date;

  /** When the request was last made. */
  @Column('timestamptz')
  requestedAt!: Date;
}
