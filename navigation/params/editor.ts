import type { CapturedDraft } from '../../shared/schemas/recipe';

export type EditorParams = {
  Editor: { recipeId?: string; draft?: CapturedDraft } | undefined;
  SourceNote: { url: string };
};
