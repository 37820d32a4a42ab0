import { Injectable } from '@nestjs/common';
import { foldText } from '../../../shared/search/foldText';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { mediaIdIn } from '../media/media-url';
import { MediaService } from '../media/media.service';
import { MenusService } from '../menus/menus.service';
import { shoppingItemsOf } from '../menus/shopping-lines';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import { AccountData } from './account-data.service';
import { EXPORT_VERSION, PHOTO_FILES } from './export-format';
import { recipeJsonLd } from './recipe-json-ld';
import type { ZipWriter } from './zip-writer';

const FORMAT = { format: 'ladlebook', version: EXPORT_VERSION };
const MENUS_AT_A_TIME = 20;

@Injectable()
export class ExportsService {
  constructor(
    private readonly db: Database,
    private readonly accountData: AccountData,
    private readonly recipes: RecipeReader,
    private readonly menus: MenusService,
    private readonly media: MediaService,
  ) {}

  async write(userId: string, zip: ZipWriter) {
    /** Resolves to the file's name, or null if there is no photo. */
    const addPhoto = async (
      url: string | null,
      folder: string,
      name: string,
    ) => {
      const bytes = await this.readPhoto(userId, url);
      if (bytes) await zip.addJpeg(folder + name, bytes);
      return bytes && name;
    };

    const account = await this.db.readAs(userId, () =>
      this.accountData.of(userId),
    );
    const avatarUrl = await addPhoto(
      account.profile.avatarUrl,
      '',
      'avatar.jpg',
    );
    await zip.addJson('account.json', {
      ...FORMAT,
      exportedAt: new Date(),
      ...account,
      profile: { ...account.profile, avatarUrl },
    });

    const categoryNames = new Map(
      account.categories.map(({ id, name }) => [id, name]),
    );
    for await (const recipe of this.recipes.collection(userId)) {
      const folder = `recipes/${fileNameOf(recipe)}/`;
      const photoUrl = await addPhoto(
        recipe.photoUrl,
        folder,
        PHOTO_FILES.photoUrl,
      );
      const sourceImageUrl = await addPhoto(
        recipe.sourceImageUrl,
        folder,
        PHOTO_FILES.sourceImageUrl,
      );
      const categories = recipe.categoryIds.flatMap(
        id => categoryNames.get(id) ?? [],
      );
      await zip.addJson(
        `${folder}recipe.json`,
        recipeJsonLd({ ...recipe, photoUrl, sourceImageUrl }, categories),
      );
    }
    for await (const { stamps, ...menu } of this.menusOf(userId)) {
      const shoppingItems = shoppingItemsOf({ ...menu, stamps });
      await zip.addJson(`menus/${fileNameOf(menu)}.json`, {
        ...FORMAT,
        menu: { ...menu, shoppingItems },
      });
    }
    await zip.end();
  }

  private async *menusOf(userId: string) {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await this.db.readAs(userId, () =>
        this.menus.page(userId, { limit: MENUS_AT_A_TIME, cursor }),
      );
      yield* items;
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }

  private async readPhoto(
    userId: string,
    url: string | null,
  ): Promise<Buffer | null> {
    const id = mediaIdIn(url, 'photo');
    try {
      return id ? await this.media.read(userId, id) : null;
    } catch (error) {
      // It was deleted while the export ran.
      if (error instanceof ApiError && error.getStatus() === 404) return null;
      throw error;
    }
  }
}

/** Readable, unique, and a valid name on every file system. */
function fileNameOf({ id, title }: { id: string; title: string }) {
  const words =
    foldText(title)
      .slice(0, 50)
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...words, id].join('-');
}
