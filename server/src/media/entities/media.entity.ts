import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('media')
export class MediaEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  ownerId!: string;

  /** Since when nothing has named the photo, as far as the last sweep could tell. */
  @Column('timestamptz', { nullable: true })
  unusedSince!: Date | null;
}
