import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { MealType } from '../../../../shared/menus/slots';

@Entity('menus')
export class MenuEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { select: false })
  ownerId!: string;

  @Column('text')
  title!: string;

  @Column('integer')
  people!: number;

  @Column('numeric')
  budgetAmount!: number;

  @Column('text')
  currency!: string;

  @Column('integer')
  days!: number;

  @Column('text', { array: true })
  mealTypes!: MealType[];

  @Column('boolean')
  preferMine!: boolean;

  @Column('text', { nullable: true })
  note!: string | null;

  @Column('numeric')
  estimatedTotal!: number;

  @Column('jsonb')
  stamps!: Record<string, number>;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  updatedAt!: Date;
}
