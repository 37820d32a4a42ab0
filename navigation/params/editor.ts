import type { CapturedDraft } from '../../shared/schemas/recipe';

export type EditorParams = {
  Editor:
    | {
        /** A saved recipe or an unsaved draft. With neither this nor `draft`, the Editor is empty. */
        recipeId?: string;
        draft?: CapturedDraft;
        /** Shown in a banner above the form. */
        notice?: string;
        /** The draft came from the fridge, so the Editor offers "Try another". */
        fridge?: boolean;
        /** Opens with the sheet for pasting a whole recipe. */
        paste?: boolean;
      }
    | undefined;
  SourceNote: { url: string };
};
