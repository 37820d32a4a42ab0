import { idSchema } from '../../../../shared/schemas/common';
import { type Draft, draftSchema } from '../../../../shared/schemas/recipe';
import { searchText } from '../../../../shared/search/searchText';
import { ApiError } from '../../common/api-error';

const DRAFT_FIELDS = draftSchema.keyof().options;

/** The Draft within a write or a Recipe. */
export const draftOf = (source: Draft) =>
  Object.fromEntries(
    DRAFT_FIELDS.map(field => [field, source[field]]),
  ) as Draft;

function mediaIdIn(draft: Draft, field: 'photoUrl' | 'sourceImageUrl') {
  const url = draft[field];
  if (url === null) return null;
  const { data: id } = idSchema.safeParse(/^\/media\/(.+)/.exec(url)?.[1]);
  if (!id)
    throw ApiError.invalid(field, 'Not the address of an uploaded photo');
  return id;
}

export const mediaColumns = (draft: Draft) => ({
  photoId: mediaIdIn(draft, 'photoUrl'),
  sourceImageId: mediaIdIn(draft, 'sourceImageUrl'),
});

/** The columns of `recipes` that follow from a draft. */
export function draftColumns(draft: Draft) {
  const { ingredients, steps, photoUrl, sourceImageUrl, ...plain } =
    draftOf(draft);
  return {
    ...plain,
    ...mediaColumns(draft),
    searchTitle: searchText(draft.title),
    searchText: searchText(
      [draft.title, ...ingredients.map(({ name }) => name)].join(' '),
    ),
  };
}
