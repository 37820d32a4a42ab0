import { draftOf } from '../../../../shared/recipes/draftOf';
import type { Draft } from '../../../../shared/schemas/recipe';
import { searchText } from '../../../../shared/search/searchText';
import { mediaIdIn } from '../../media/media-url';

/** Folding can lengthen a title many times over, and an index entry must fit its page. */
const MAX_INDEXED_LENGTH = 600;

export const mediaColumns = (draft: Draft) => ({
  photoId: mediaIdIn(draft.photoUrl, 'photoUrl'),
  sourceImageId: mediaIdIn(draft.sourceImageUrl, 'sourceImageUrl'),
});

/** The columns of `recipes` that follow from a draft. */
export function draftColumns(draft: Draft) {
  const { ingredients, steps, photoUrl, sourceImageUrl, ...plain } =
    draftOf(draft);
  return {
    ...plain,
    ...mediaColumns(draft),
    // The cut may halve a character, which PostgreSQL refuses in JSON.
    searchTitle: searchText(draft.title)
      .slice(0, MAX_INDEXED_LENGTH)
      .toWellFormed(),
    searchText: searchText(
      [draft.title, ...ingredients.map(({ name }) => name)].join(' '),
    ),
  };
}
