import { Injectable } from '@nestjs/common';
import { AccountEntity } from '../auth/entities/account.entity';
import { Database } from '../database/database';
import { MediaService } from '../media/media.service';

@Injectable()
export class DeleteAccountService {
  constructor(
    private readonly db: Database,
    private readonly media: MediaService,
  ) {}

  /** Every row of the cook's hangs on the account's, sign-ins too, and goes with it. */
  async delete(id: string) {
    const reaching = await this.db.readAs(id, () =>
      this.recipesReachingOthers(id),
    );
    const deleteAccount = async () => {
      await this.media.eraseAllAfterCommit(id);
      await this.db.repository(AccountEntity).delete({ id });
    };
    await this.db.writeAs(id, deleteAccount, { reaching });
  }

  /**
   * Copies lose their origin and averages lose a rating, which other cooks' phones must hear of.
   * A comment also goes with its recipe, so this takes turns with that recipe's owner.
   */
  private async recipesReachingOthers(cookId: string) {
    const recipes = await this.db.rows<{ id: string }>(
      `SELECT id FROM recipes WHERE owner_id = $1
       UNION SELECT recipe_id FROM ratings WHERE user_id = $1
       UNION SELECT recipe_id FROM comments WHERE author_id = $1`,
      [cookId],
    );
    return recipes.map(({ id }) => id);
  }
}
