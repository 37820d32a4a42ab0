import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { MealType } from '../../../../shared/menus/slots';
import type { Draft } from '../../../../shared/schemas/recipe';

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

  @Column('numeric', { nullable: true })
  estCost!: number | null;

  @Column('boolean')
  locked!: boolean;

  @Column('uuid', { nullable: true })
  recipeId!: string | null;

  @Column('json', { nullable: true })
  recipe!: Draft | null;
}
