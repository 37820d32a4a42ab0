import type { Ingredient, SourceType } from '../schemas/recipe';

type Loose<Fields> = { [Key in keyof Fields]?: Fields[Key] | null };

/** A string may hold many lines, headings among them. An object is one line. */
export type RawLine = string | { text: string; section?: string | null };

/** A line to parse, or an ingredient that the source has parsed already. */
export type RawIngredient = RawLine | (Loose<Ingredient> & { name: string });

/** A recipe as a page, a file, a model or a message gives it, in plain text. */
export type RawRecipe = Loose<{
  title: string;
  ingredients: readonly RawIngredient[];
  steps: readonly RawLine[];
  /** A number is taken as servings. Words are read like a yield. */
  servings: number | string;
  yieldText: string | readonly string[];
  /** Times are minutes, ISO 8601 durations or words. */
  prepTime: number | string;
  cookTime: number | string;
  totalTime: number | string;
  tips: string | readonly (string | null | undefined)[];
  sourceType: SourceType;
  sourceUrl: string;
  sourceImageUrl: string;
  photoUrl: string;
  imageUrl: string;
}>;
