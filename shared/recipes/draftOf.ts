import { draftSchema, type Draft } from '../schemas/recipe';

const DRAFT_FIELDS = draftSchema.keyof().options;

/** The Draft within a write or a Recipe. */
export const draftOf = (source: Draft) =>
  Object.fromEntries(
    DRAFT_FIELDS.map(field => [field, source[field]]),
  ) as Draft;
