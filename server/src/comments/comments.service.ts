import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Comment, CommentWrite } from '../../../shared/schemas/comment';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import { ApiError } from '../common/api-error';
import { placeBefore } from '../common/newest-first';
import { Database } from '../database/database';
import { isoTime } from '../database/sql';
import {
  jsonColumn,
  type JsonRow,
  type JsonText,
  parseRow,
  timeAndIdOf,
  toJsonPage,
} from '../recipes/reading/json-text';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import { CommentEntity } from './entities/comment.entity';

const SELECT_COMMENTS = `SELECT ${jsonColumn(`
  id, recipe_id AS "recipeId", author_id AS "authorId", public_profile(author_id) AS author,
  text, deleted, ${isoTime('created_at')} AS "createdAt"`)} FROM comments`;

/** Who may write and remove a comment is left to the policies. */
@Injectable()
export class CommentsService {
  constructor(
    private readonly db: Database,
    private readonly recipes: RecipeReader,
  ) {}

  private get comments() {
    return this.db.repository(CommentEntity);
  }

  async page(
    recipeId: string,
    { limit, cursor }: PageQuery,
  ): Promise<JsonText<Page<Comment>>> {
    await this.requireRecipe(recipeId);
    const rows = await this.db.prepared<JsonRow<Comment>>(
      `${SELECT_COMMENTS} WHERE recipe_id = $1 AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT $4`,
      [recipeId, ...placeBefore(cursor), limit + 1],
    );
    return toJsonPage(rows, limit, timeAndIdOf);
  }

  async add(
    authorId: string,
    recipeId: string,
    { id = randomUUID(), text }: CommentWrite,
  ): Promise<Comment> {
    await this.requireRecipe(recipeId);
    const key = { id, recipeId, authorId };
    if (!(await this.comments.existsBy(key)))
      await this.comments.insert({ ...key, text });
    return parseRow(
      await this.db.one<JsonRow<Comment>>(`${SELECT_COMMENTS} WHERE id = $1`, [
        id,
      ]),
    );
  }

  async remove(id: string) {
    const { affected } = await this.comments.update({ id }, { text: null });
    if (!affected) throw ApiError.notFound('Comment');
  }

  private async requireRecipe(id: string) {
    if (!(await this.recipes.canRead(id))) throw ApiError.notFound('Recipe');
  }
}
