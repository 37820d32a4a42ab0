import { unescape } from 'node:querystring';
import type { ImportRemark } from '../../../shared/schemas/transfer';
import { ApiError } from '../common/api-error';
import { siteUnreachable } from '../fetcher/fetch-errors';
import type { ImportedRecipe, PhotoSource } from './formats/format';
import { cannotImport, reasonFor } from './import-errors';
import type { PackedFile } from './unpacker';

const MAX_TRIES_PER_PHOTO = 5;

/** A dead site would otherwise cost its whole time limit for each of a thousand photos. */
const MAX_FAILURES_IN_A_ROW = 3;

interface PhotoWays {
  download(url: string): Promise<Buffer>;
  /** Resolves to the stored photo's address. */
  store(bytes: Buffer): Promise<string>;
}

/** Stores the photos of one import. A photo that fails is noted, and doesn't stop its recipe. */
export class PhotoImporter {
  readonly failures: ImportRemark[] = [];
  private readonly failuresBySite = new Map<string, number>();

  constructor(private readonly ways: PhotoWays) {}

  /** The recipe with its stored photos, and without the bytes that they were made from. */
  async attach({
    photos,
    scan,
    draft,
    file,
    ...recipe
  }: ImportedRecipe & { file: PackedFile }) {
    const store = (sources: PhotoSource[]) =>
      this.storeFirst(sources, file, draft.title);
    const photoUrl = await store(photos);
    const sourceImageUrl = await store(scan ? [scan] : []);
    return { ...recipe, draft: { ...draft, photoUrl, sourceImageUrl } };
  }

  private async storeFirst(
    sources: PhotoSource[],
    file: PackedFile,
    name: string,
  ): Promise<string | null> {
    const addresses = sources.flatMap(source => {
      if (typeof source === 'string') return source;
      return file.beside(source.ifBeside) ? source.ifBeside : [];
    });
    let reason: string | undefined;
    for (const address of addresses.slice(0, MAX_TRIES_PER_PHOTO)) {
      try {
        return await this.ways.store(await this.load(address, file));
      } catch (error) {
        // An outage of our own must stop the import, or a second try would find only duplicates.
        if (!(error instanceof ApiError)) throw error;
        reason ??= error.message;
      }
    }
    if (reason) this.failures.push({ name, reason });
    return null;
  }

  private async load(address: string, file: PackedFile): Promise<Buffer> {
    if (address.startsWith('data:'))
      return Buffer.from(address.slice(address.indexOf(',') + 1), 'base64');
    const packed = file.beside(address) ?? file.beside(unescape(address));
    if (!packed) return this.download(address);
    return packed.read().catch((error: unknown) => {
      throw cannotImport(reasonFor(error));
    });
  }

  private async download(url: string): Promise<Buffer> {
    const site = URL.parse(url)?.host;
    if (!site) throw cannotImport("The photo isn't in the export");
    const failures = () => this.failuresBySite.get(site) ?? 0;
    if (failures() >= MAX_FAILURES_IN_A_ROW) throw siteUnreachable();
    try {
      const bytes = await this.ways.download(url);
      this.failuresBySite.delete(site);
      return bytes;
    } catch (error) {
      const isUnreachable =
        error instanceof ApiError && error.getStatus() === 504;
      if (isUnreachable) this.failuresBySite.set(site, failures() + 1);
      throw error;
    }
  }
}

export type ReadyRecipe = Awaited<ReturnType<PhotoImporter['attach']>>;
