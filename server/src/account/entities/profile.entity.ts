import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { UnitSystem } from '../../../../shared/schemas/profile';

@Entity('profiles')
export class ProfileEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  username!: string;

  @Column('text')
  displayName!: string;

  @Column('uuid', { nullable: true })
  avatarId!: string | null;

  @Column('text')
  currency!: string;

  @Column('text', { nullable: true })
  diet!: string | null;

  @Column('text', { array: true })
  avoidFoods!: string[];

  @Column('text')
  unitSystem!: UnitSystem;
}
