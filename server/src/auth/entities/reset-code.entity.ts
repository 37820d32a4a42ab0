import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('reset_codes')
export class ResetCodeEntity {
  @PrimaryColumn('uuid')
  userId!: string;

  @Column('text')
  hash!: string;

  @Column('integer')
  triesLeft!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
