import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { SyncPage } from '../../../../shared/schemas/sync';

export type SyncKind = SyncPage['deleted'][number]['kind'];

/** The latest change to one recipe, category or menu. Triggers write these rows. */
@Entity('sync_changes')
export class SyncChangeEntity {
  @PrimaryColumn('uuid')
  ownerId!: string;

  @PrimaryColumn('text')
  kind!: SyncKind;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('timestamptz', { nullable: true })
  deletedAt!: Date | null;

  /** Where a deleted recipe's revisions go on from, should it come back. */
  @Column('integer')
  lastRevision!: number;
}
