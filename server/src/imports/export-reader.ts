import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { ImportRemark } from '../../../shared/schemas/transfer';
import { ApiError } from '../common/api-error';
import type { PackedFile, Unpacker } from './unpacker';
import type { Imported } from './formats/format';
import {
  cannotImport,
  notAnExport,
  reasonFor,
  tooManyRecipes,
} from './import-errors';
import { IMPORT_LIMITS } from './import-limits';
import { LONGEST_NAME, readFile } from './read-file';
import type { FileThread } from './thread/file-thread';

/** With the file that it was read from, beside which its photos lie. */
export type Found = Imported & { file: PackedFile };

const MAY_HOLD_RECIPES =
  /^$|\.(?:json(?:ld)?|html?|[ct]sv|zip|gz|(?:paprika|mela)recipes?)$/i;

/** Our own export has its account's file beside the recipes. */
const MOST_RECORDS = IMPORT_LIMITS.recipes + 1;

/** A smaller file parses quickly whatever its shape, so most imports never wait for the thread. */
const LARGE_FILE_BYTES = 512 * 1024;

const isMenu = ({ path }: PackedFile) =>
  Number(/(?:^|\/)menus\/[^/]+$/.test(path));

/** Archives that are brought by mistake, each told by a file inside it. */
const MISTAKES = [
  {
    telltale: /(?:^|\/)database\.json$/,
    advice:
      "This is a backup of Mealie's database. Make its recipe export instead",
  },
  {
    telltale: /^xl\/workbook\.xml$/,
    advice: 'This is an Excel workbook. Save it as "CSV UTF-8" and import that',
  },
];

/** Walks through an upload's recipes and menus, one file at a time, and notes those that can't be read. */
export class ExportReader {
  readonly skipped: ImportRemark[] = [];
  /** How far the walk has come, from 0 to 1. */
  fraction = 0;

  private recordCount = 0;
  private isRecognised = false;
  private firstRefusal?: ApiError;

  constructor(
    private readonly unpacker: Unpacker,
    private readonly thread: FileThread,
    private readonly signal: AbortSignal,
  ) {}

  async *contents(): AsyncGenerator<Found, void> {
    yield* this.readFiles([this.unpacker.root], 1);
    if (!this.isRecognised) throw this.firstRefusal ?? notAnExport();
  }

  /** `share` is how much of the whole upload these files are. */
  private async *readFiles(
    files: PackedFile[],
    share: number,
  ): AsyncGenerator<Found, void> {
    const wanted = files.filter(({ path }) => MAY_HOLD_RECIPES.test(path));
    if (wanted.length > MOST_RECORDS) throw tooManyRecipes();
    for (const { telltale, advice } of MISTAKES) {
      if (files.some(({ path }) => telltale.test(path)))
        throw cannotImport(advice);
    }
    // Menus name recipes, and so come after them.
    for (const file of wanted.sort((a, b) => isMenu(a) - isMenu(b))) {
      this.signal.throwIfAborted();
      try {
        yield* this.readFile(file, share / wanted.length);
      } catch (error) {
        if (error instanceof ApiError) this.firstRefusal ??= error;
        this.skip(file.path || 'The rest of the file', reasonFor(error));
      }
    }
  }

  private async *readFile(
    file: PackedFile,
    share: number,
  ): AsyncGenerator<Found, void> {
    const opened = await this.unpacker.open(file);
    if (Array.isArray(opened)) return yield* this.readFiles(opened, share);

    const readings =
      opened.length < LARGE_FILE_BYTES
        ? readFile(opened)
        : this.thread.readFile(opened, this.signal);
    let hasRecords = false;
    for await (const { index, total, ...record } of readings) {
      if (!hasRecords) this.countRecords(total);
      hasRecords = true;
      await yieldToOthers();
      if (this.signal.aborted) return;
      this.fraction += share / total;
      const place =
        total === 1 && file.path ? file.path : `Recipe ${index + 1}`;
      if ('item' in record) yield { ...record.item, file };
      else this.skip(record.name || place, record.reason);
    }
    if (!hasRecords) this.skip(file.path, "It isn't a recipe");
  }

  private countRecords(more: number) {
    this.recordCount += more;
    if (this.recordCount > MOST_RECORDS) throw tooManyRecipes();
    this.isRecognised = true;
  }

  private skip(name: string, reason: string) {
    this.skipped.push({ name: name.slice(0, LONGEST_NAME), reason });
  }
}
