import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { draftOf } from '../../../../shared/recipes/draftOf';
import type { Draft, Recipe } from '../../../../shared/schemas/recipe';
import { Database } from '../../database/database';
import { LostVersionEntity } from '../entities/lost-version.entity';
import { mediaColumns } from './draft-columns';

export const isSameDraft = (a: Draft, b: Draft) =>
  isDeepStrictEqual(draftOf(a), draftOf(b));

@Injectable()
export class LostVersionsService {
  constructor(private readonly db: Database) {}

  async keep(recipe: Recipe, loser: Draft, updatedAt: Date) {
    if (recipe.lostVersions.some(({ draft }) => isSameDraft(draft, loser)))
      return;
    await this.db.repository(LostVersionEntity).insert({
      recipeId: recipe.id,
      ownerId: recipe.ownerId,
      draft: draftOf(loser),
      ...mediaColumns(loser),
      updatedAt,
    });
  }

  async dismiss(ownerId: string, recipeId: string, id: string) {
    await this.db
      .repository(LostVersionEntity)
      .delete({ id, recipeId, ownerId });
  }
}
