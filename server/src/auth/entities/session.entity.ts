import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One sign-in on one phone. Its tokens work only while this row exists. */
@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  userId!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
