import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { MealType } from '../../../../shared/menus/slots';
import type { Draft } from '../../../../shared/schemas/recipe';
import { asNumber } from './as-number.transformer';

@Entity('menu_items')
export class MenuItemEntity {
  @PrimaryColumn('uuid')
  menuId!: string;

  @PrimaryColumn('integer')
  day!: number;

  @PrimaryColumn('text')
  meal!: MealType;

  @Column('uuid', { select: false })
  ownerId!: string;

  @Column('text')
  title!: string;

  @Column('numeric', { nullable: true, transformer: asNumber })
  estCost!: number | null;

  @Column('boolean')
  locked!: boolean;

  @Column('uuid', { nullable: true })
  recipeId!: string | null;

  @Column('jsonb', { nullable: true })
  recipe!: Draft | null;
}
