import { Injectable } from '@nestjs/common';
import type { Page } from '../../../shared/schemas/common';
import type { CookProfile } from '../../../shared/schemas/friends';
import type { PublicProfile } from '../../../shared/schemas/profile';
import type { RecipeSummary } from '../../../shared/schemas/recipe';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { RecipeQueryDto } from '../recipes/dto/recipes.dto';
import { RecipeEntity } from '../recipes/entities/recipe.entity';
import { type JsonText, jsonWithList } from '../recipes/reading/json-text';
import { RecipeList } from '../recipes/reading/recipe-list.service';
import { FriendshipsService } from './friendships.service';

/** Other cooks, as the reader may see them. */
@Injectable()
export class ProfilesService {
  constructor(
    private readonly db: Database,
    private readonly friendships: FriendshipsService,
    private readonly recipes: RecipeList,
  ) {}

  async named(username: string): Promise<PublicProfile> {
    const { cook } = await this.db.one<{ cook: PublicProfile | null }>(
      'SELECT public_profile(cook_named($1)) AS cook',
      [username],
    );
    if (!cook)
      throw new ApiError(404, 'not_found', 'No cook has that username');
    return cook;
  }

  async get(readerId: string, username: string): Promise<CookProfile> {
    const cook = await this.named(username);
    const friendship = await this.friendships.between(readerId, cook.id);
    if (friendship?.status !== 'accepted') return { ...cook, friendship };

    const recipeCount = await this.db
      .repository(RecipeEntity)
      .countBy({ ownerId: cook.id, visibility: 'public' });
    return { ...cook, friendship, recipeCount };
  }

  /**
   * A stranger's is as empty as an unknown username's, so it confirms no guess. The policies
   * would give none either, but after a scan whose time tells the collection's size.
   */
  async collection(
    username: string,
    query: RecipeQueryDto,
  ): Promise<JsonText<Page<RecipeSummary>>> {
    const [owner] = await this.db.prepared<{ id: string }>(
      `SELECT id FROM cook_named($1) id
       WHERE id = current_user_id() OR id IN (SELECT friend_ids())`,
      [username],
    );
    return owner
      ? this.recipes.page(owner.id, query, { withOwner: true })
      : jsonWithList('items', [], { nextCursor: null });
  }
}
