import { Injectable } from '@nestjs/common';
import { Raw } from 'typeorm';
import {
  type Category,
  categorySchema,
} from '../../../shared/schemas/category';
import type { PageQuery } from '../../../shared/schemas/common';
import { ApiError } from '../common/api-error';
import { decodeCursor, toPage } from '../common/paging';
import { Database } from '../database/database';
import { violatedConstraint } from '../database/database-errors';
import { SyncLog } from '../sync/sync-log.service';
import { CategoryAliasEntity } from './entities/category-alias.entity';
import { CategoryEntity } from './entities/category.entity';

@Injectable()
export class CategoriesService {
  constructor(
    private readonly db: Database,
    private readonly log: SyncLog,
  ) {}

  private get categories() {
    return this.db.repository(CategoryEntity);
  }

  async page(ownerId: string, { limit, cursor }: PageQuery) {
    const rows = await this.db.rows<Category & { count: number }>(
      `SELECT id, name, (SELECT count(*)::int FROM recipe_categories WHERE category_id = id) AS count
       FROM categories WHERE owner_id = $1 AND lower(name) > lower($2)
       ORDER BY lower(name) LIMIT $3`,
      [
        ownerId,
        decodeCursor(cursor, categorySchema.shape.name) ?? '',
        limit + 1,
      ],
    );
    return toPage(rows, limit, last => last.name);
  }

  /** All of the owner's categories, or those of the given ids. */
  own(ownerId: string, ids?: string[]): Promise<Category[]> {
    return this.db.rows<Category>(
      `SELECT id, name FROM categories
       WHERE owner_id = $1 AND ($2::uuid[] IS NULL OR id = ANY ($2)) ORDER BY lower(name)`,
      [ownerId, ids],
    );
  }

  /** Creates or renames. A new one whose name is taken merges into the one that has it. */
  async save(
    ownerId: string,
    givenId: string,
    name: string,
  ): Promise<Category> {
    const id = await this.resolve(ownerId, givenId);
    const namesake = await this.categories.findOneBy({
      ownerId,
      name: Raw(column => `lower(${column}) = lower(:name)`, { name }),
    });

    if (await this.categories.existsBy({ id, ownerId })) {
      if (namesake && namesake.id !== id) {
        throw new ApiError(
          409,
          'name_taken',
          'You already have a category of that name',
          'name',
        );
      }
      // A replay of the write that merged, which mustn't change the survivor's letter case.
      if (namesake && id !== givenId) return namesake;
      await this.categories.update({ id }, { name });
      return { id, name };
    }
    if (await this.log.tombstone(ownerId, 'category', id)) {
      throw new ApiError(
        410,
        'category_deleted',
        'This category has been deleted',
      );
    }
    return namesake
      ? this.merge(ownerId, id, namesake)
      : this.create({ id, ownerId, name });
  }

  async delete(ownerId: string, givenId: string) {
    const id = await this.resolve(ownerId, givenId);
    const { affected } = await this.categories.delete({ id, ownerId });
    if (!affected && !(await this.log.tombstone(ownerId, 'category', id))) {
      throw ApiError.notFound('Category');
    }
  }

  /** The id for each of these names, making the categories that are missing. */
  async idsByName(
    ownerId: string,
    names: string[],
  ): Promise<Map<string, string>> {
    await this.db.rows(
      'INSERT INTO categories (owner_id, name) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING',
      [ownerId, names],
    );
    const found = await this.db.rows<Category>(
      `SELECT id, wanted AS name FROM unnest($2::text[]) wanted
       JOIN categories ON owner_id = $1 AND lower(name) = lower(wanted)`,
      [ownerId, names],
    );
    return new Map(found.map(({ id, name }) => [name, id]));
  }

  /** Files recipes. A merged category's id stands for the survivor, and an unknown one is ignored. */
  async file(
    ownerId: string,
    recipes: { id: string; categoryIds?: string[] }[],
  ) {
    const pairs = recipes.flatMap(({ id, categoryIds = [] }) =>
      categoryIds.map(category => ({ recipe: id, category })),
    );
    if (pairs.length === 0) return;
    await this.db.rows(
      `INSERT INTO recipe_categories (owner_id, recipe_id, category_id)
       SELECT $1, pair.recipe, c.id
       FROM json_to_recordset($2) AS pair (recipe uuid, category uuid)
       JOIN categories c ON c.owner_id = $1 AND c.id = coalesce(
         (SELECT category_id FROM category_aliases WHERE owner_id = $1 AND id = pair.category),
         pair.category)
       ON CONFLICT DO NOTHING`,
      [ownerId, JSON.stringify(pairs)],
    );
  }

  async refile(ownerId: string, recipeId: string, categoryIds: string[]) {
    await this.db.rows(
      'DELETE FROM recipe_categories WHERE recipe_id = $1 AND category_id <> ALL ($2)',
      [recipeId, categoryIds],
    );
    await this.file(ownerId, [{ id: recipeId, categoryIds }]);
  }

  private async resolve(ownerId: string, id: string): Promise<string> {
    const alias = await this.db
      .repository(CategoryAliasEntity)
      .findOneBy({ ownerId, id });
    return alias?.categoryId ?? id;
  }

  private async create(category: CategoryEntity): Promise<Category> {
    await this.categories.insert(category).catch((error: unknown) => {
      // The id is taken by a category of someone else's.
      throw violatedConstraint(error) === 'categories_pkey'
        ? ApiError.notFound('Category')
        : error;
    });
    return { id: category.id, name: category.name };
  }

  private async merge(ownerId: string, id: string, survivor: Category) {
    await this.db
      .repository(CategoryAliasEntity)
      .insert({ ownerId, id, categoryId: survivor.id });
    await this.log.bury(ownerId, 'category', id, { deletedAt: new Date() });
    return survivor;
  }
}
