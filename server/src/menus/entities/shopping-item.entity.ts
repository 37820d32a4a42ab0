import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { ShoppingEdit } from '../../../../shared/schemas/menu';

@Entity('shopping_items')
export class ShoppingItemEntity {
  @PrimaryColumn('uuid')
  menuId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { select: false })
  ownerId!: string;

  @Column('text')
  name!: string;

  @Column('double precision', { nullable: true })
  quantity!: number | null;

  @Column('text', { nullable: true })
  unit!: string | null;

  @Column('boolean')
  checked!: boolean;

  @Column('boolean')
  own!: boolean;

  @Column('boolean')
  removed!: boolean;

  @Column('jsonb')
  covers!: ShoppingEdit['covers'];

  @Column('bigint')
  stamp!: number;
}
