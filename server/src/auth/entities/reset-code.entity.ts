import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reset_codes')
export class ResetCodeEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @Column('text')
  hash!: string;

  /** The hashed network of each try. */
  @Column('text', { array: true })
  triedFrom!: string[];

  @Column('timestamptz')
  expiresAt!: Date;
}
