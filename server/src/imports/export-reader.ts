import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { RecipeTooLongError } from '../../../shared/recipes/tidyRecipe';
import type { ImportRemark } from '../../../shared/schemas/transfer';
import { ApiError } from '../common/api-error';
import type { PackedFile, Unpacker } from './unpacker';
import { contentsOf } from './formats/file-contents';
import type { Imported, RecipeRecord } from './formats/format';
import { cannotImport, notAnExport, tooManyRecipes } from './import-errors';
import { IMPORT_LIMITS } from './import-limits';

const MAY_HOLD_RECIPES =
  /^$|\.(?:json(?:ld)?|html?|[ct]sv|zip|gz|(?:paprika|mela)recipes?)$/i;
const LONGEST_NAME = 200;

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
  /** Those that the export lists apart from its recipes. */
  categories: string[] = [];
  /** How far the walk has come, from 0 to 1. */
  fraction = 0;

  private recordCount = 0;
  private isRecognised = false;
  private firstRefusal?: ApiError;

  constructor(
    private readonly unpacker: Unpacker,
    private readonly signal: AbortSignal,
  ) {}

  async *contents(): AsyncGenerator<Imported, void> {
    yield* this.readFiles([this.unpacker.root], 1);
    if (!this.isRecognised) throw this.firstRefusal ?? notAnExport();
  }

  /** `share` is how much of the whole upload these files are. */
  private async *readFiles(
    files: PackedFile[],
    share: number,
  ): AsyncGenerator<Imported, void> {
    const wanted = files.filter(({ path }) => MAY_HOLD_RECIPES.test(path));
    if (wanted.length > IMPORT_LIMITS.recipes + 1) throw tooManyRecipes();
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
        this.skip(file.path, reasonFor(error));
      }
    }
  }

  private async *readFile(
    file: PackedFile,
    share: number,
  ): AsyncGenerator<Imported, void> {
    const opened = await this.unpacker.open(file);
    if (Array.isArray(opened)) return yield* this.readFiles(opened, share);

    const { records, categories } = await contentsOf(opened, file);
    if (!records) return this.skip(file.path, "It isn't a recipe");
    this.recordCount += records.length;
    if (this.recordCount > IMPORT_LIMITS.recipes) throw tooManyRecipes();
    this.isRecognised = true;
    this.categories = categories ?? this.categories;

    for (const [index, record] of records.entries()) {
      await yieldToOthers();
      if (this.signal.aborted) return;
      this.fraction += share / records.length;
      const place =
        records.length === 1 && file.path ? file.path : `Recipe ${index + 1}`;
      yield* this.readRecord(record, place);
    }
  }

  private readRecord({ name, read }: RecipeRecord, place: string): Imported[] {
    try {
      return [read()];
    } catch (error) {
      this.skip(name || place, reasonFor(error));
      return [];
    }
  }

  private skip(name: string, reason: string) {
    this.skipped.push({ name: name.slice(0, LONGEST_NAME), reason });
  }
}

export const reasonFor = (error: unknown) =>
  error instanceof ApiError || error instanceof RecipeTooLongError
    ? error.message
    : "It is damaged and can't be read";
