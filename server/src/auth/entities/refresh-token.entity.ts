import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('refresh_tokens')
export class RefreshTokenEntity {
  @PrimaryColumn('text')
  hash!: string;

  @Column('uuid')
  sessionId!: string;

  /** One more than that of the token it was traded for. */
  @Column('integer')
  generation!: number;
}
