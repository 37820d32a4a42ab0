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

  private get aliases() {
    return this.db.repository(CategoryAliasEntity);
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
  async save(ownerId: string, id: string, name: string): Promise<Category> {
    const alias = await this.aliases.findOneBy({ ownerId, id });
    if (alias) {
      return alias.name === name
        ? this.categories.findOneByOrFail({ id: alias.categoryId })
        : this.unmerge(ownerId, id, name);
    }
    if (await this.categories.existsBy({ id, ownerId })) {
      const namesake = await this.named(ownerId, name);
      if (namesake && namesake.id !== id) {
        throw new ApiError(
          409,
          'name_taken',
          'You already have a category of that name',
          'name',
        );
      }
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
    return this.add(ownerId, id, name);
  }

  /** A phone that names a merged category hasn't seen the merge, so the survivor stays. */
  async delete(ownerId: string, id: string) {
    await this.aliases.delete({ ownerId, id });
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
      `INSERT INTO recipe_categories (owner_id, recipe_id, category_id, alias_id)
       SELECT $1, pair.recipe, c.id, nullif(pair.category, c.id)
       FROM json_to_recordset($2) AS pair (recipe uuid, category uuid)
       JOIN categories c ON c.owner_id = $1 AND c.id = coalesce(
         (SELECT category_id FROM category_aliases WHERE owner_id = $1 AND id = pair.category),
         pair.category)
       ORDER BY c.id <> pair.category
       ON CONFLICT DO NOTHING`,
      [ownerId, JSON.stringify(pairs)],
    );
  }

  async refile(ownerId: string, recipeId: string, categoryIds: string[]) {
    await this.db.rows(
      'DELETE FROM recipe_categories WHERE recipe_id = $1 AND coalesce(alias_id, category_id) <> ALL ($2)',
      [recipeId, categoryIds],
    );
    await this.file(ownerId, [{ id: recipeId, categoryIds }]);
  }

  /** A phone renamed its category before it saw the merge. It leaves again, with its recipes. */
  private async unmerge(ownerId: string, id: string, name: string) {
    const recipes = await this.db.rows<{ id: string; categoryIds: string[] }>(
      'SELECT recipe_id AS id, ARRAY[alias_id] AS "categoryIds" FROM recipe_categories WHERE alias_id = $1',
      [id],
    );
    await this.aliases.delete({ ownerId, id });
    const category = await this.add(ownerId, id, name);
    await this.file(ownerId, recipes);
    return category;
  }

  private named(ownerId: string, name: string) {
    return this.categories.findOneBy({
      ownerId,
      name: Raw(column => `lower(${column}) = lower(:name)`, { name }),
    });
  }

  private async add(ownerId: string, id: string, name: string) {
    const survivor = await this.named(ownerId, name);
    if (!survivor) return this.create({ id, ownerId, name });
    await this.aliases.insert({ ownerId, id, name, categoryId: survivor.id });
    await this.log.bury(ownerId, 'category', id, { deletedAt: new Date() });
    return survivor;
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
}
