/** What the cook did, on any phone. `at` is the number of the step, which is the true order. */
export class History {
  readonly edits: {
    at: number;
    recipeId: string;
    /** No other edit has it. */
    title: string;
    /** The titles of the versions that the cook saw and replaced. */
    madeOn: string[];
    addsPhoto?: boolean;
  }[] = [];

  readonly deletions: { at: number; recipeId: string }[] = [];
  /** The recipes whose last switch of visibility was to private. */
  readonly hidden = new Set<string>();
  /** The last tick or untick of each shopping item. */
  readonly ticks = new Map<string, boolean>();
}
