import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import type {
  ImportProgress,
  ImportReport,
} from '../../../shared/schemas/transfer';
import { ApiError } from '../common/api-error';
import type { LongCallContext } from '../common/long-call';
import { Database } from '../database/database';
import { Fetcher } from '../fetcher/fetcher';
import { MediaService } from '../media/media.service';
import { MenusService } from '../menus/menus.service';
import { RecipeReader } from '../recipes/reading/recipe-reader.service';
import { ExportReader, type Found } from './export-reader';
import { Unpacker, type Upload } from './unpacker';
import { fingerprint } from './fingerprint';
import { ImportStore, type RecipeToSave } from './import-store.service';
import { MenuImporter } from './menu-importer';
import { PhotoImporter } from './photo-importer';
import { FileThread } from './thread/file-thread';

const RECIPES_PER_TRANSACTION = 100;
const PHOTOS_AT_ONCE = 3;
const RECIPES_PER_PROGRESS_EVENT = 5;
/** The next batch is read while PostgreSQL saves this one. */
const READING_AHEAD = {
  concurrency: PHOTOS_AT_ONCE,
  highWaterMark: RECIPES_PER_TRANSACTION,
};

@Injectable()
export class ImportsService {
  private readonly importing = new Set<string>();

  constructor(
    private readonly db: Database,
    private readonly recipes: RecipeReader,
    private readonly store: ImportStore,
    private readonly menus: MenusService,
    private readonly media: MediaService,
    private readonly fetcher: Fetcher,
    private readonly thread: FileThread,
  ) {}

  /** What is saved stays if the caller hangs up, and a second try passes over it as duplicates. */
  async import(
    ownerId: string,
    upload: Upload,
    call: LongCallContext,
  ): Promise<ImportReport> {
    // Two at once wouldn't see each other's recipes as duplicates.
    if (this.importing.has(ownerId)) {
      throw new ApiError(
        409,
        'import_running',
        'Your last import is still running. Try again in a moment',
      );
    }
    this.importing.add(ownerId);
    const unpacker = new Unpacker(upload);
    try {
      return await this.takeIn(
        ownerId,
        new ExportReader(unpacker, this.thread, call.signal),
        call,
      );
    } finally {
      this.importing.delete(ownerId);
      await unpacker.close();
    }
  }

  private async takeIn(
    ownerId: string,
    reader: ExportReader,
    { signal, report }: LongCallContext,
  ) {
    const known = await this.fingerprints(ownerId);
    const photos = new PhotoImporter({
      download: async url =>
        (await this.fetcher.fetch(url, { kind: 'image', signal })).bytes,
      store: async bytes => (await this.media.store(ownerId, bytes)).url,
    });
    const menus = new MenuImporter(menu =>
      this.db.writeAs(ownerId, () => this.menus.addUnlessHeld(ownerId, menu)),
    );
    async function prepare(item: Found) {
      if (!('draft' in item)) return item;
      const { exportedId, ...recipe } = item;
      const twinId = known.get(fingerprint(recipe.draft));
      const id = twinId ?? randomUUID();
      menus.noteRecipe(exportedId, id);
      return twinId ? 'duplicate' : { ...(await photos.attach(recipe)), id };
    }
    const prepared: AsyncIterable<Awaited<ReturnType<typeof prepare>>> =
      Readable.from(reader.contents()).map(prepare, {
        ...READING_AHEAD,
        signal,
      });

    const batch: RecipeToSave[] = [];
    let [read, duplicates] = [0, 0];
    const reportProgress = () =>
      report({
        read,
        fraction: Math.min(1, reader.fraction),
      } satisfies ImportProgress);
    reportProgress();
    try {
      for await (const item of prepared) {
        if (item === 'duplicate') duplicates++;
        else if ('account' in item) {
          await this.store.saveAccount(ownerId, item.account);
          continue;
        } else if ('menu' in item) {
          await this.store.saveRecipes(ownerId, batch.splice(0));
          await menus.takeIn(item.menu);
          continue;
        } else if (batch.push(item) === RECIPES_PER_TRANSACTION)
          await this.store.saveRecipes(ownerId, batch.splice(0));
        if (++read % RECIPES_PER_PROGRESS_EVENT === 0) reportProgress();
      }
    } finally {
      await this.store.saveRecipes(ownerId, batch);
    }
    return {
      imported: read - duplicates,
      duplicates,
      skipped: reader.skipped,
      withoutPhoto: photos.failures,
      menus: menus.counts,
    };
  }

  /** The ids of the cook's recipes, by their fingerprints. */
  private async fingerprints(ownerId: string) {
    const known = new Map<string, string>();
    for await (const recipe of this.recipes.collection(ownerId))
      known.set(fingerprint(recipe), recipe.id);
    return known;
  }
}
