import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Comment, CommentWrite } from '../../../shared/schemas/comment';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import { ApiError } from '../common/api-error';
import { newestFirst } from '../common/newest-first';
import { Database } from '../database/database';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import { CommentEntity } from './entities/comment.entity';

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

  async page(recipeId: string, query: PageQuery): Promise<Page<Comment>> {
    await this.requireRecipe(recipeId);
    const onRecipe = this.comments
      .createQueryBuilder('comment')
      .where({ recipeId });
    return newestFirst(onRecipe, query, toComment);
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
    return toComment(await this.comments.findOneByOrFail(key));
  }

  async remove(id: string) {
    const { affected } = await this.comments.update({ id }, { text: null });
    if (!affected) throw ApiError.notFound('Comment');
  }

  private async requireRecipe(id: string) {
    if (!(await this.recipes.canRead(id))) throw ApiError.notFound('Recipe');
  }
}

const toComment = (row: CommentEntity): Comment => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
