import { v5 as uuidFromText } from 'uuid';
import type {
  RecipeWrite,
  Visibility,
} from '../../../../shared/schemas/recipe';
import type { RecipeWriteDto } from '../dto/recipes.dto';
import type { StoredRecipe } from './recipe-store.service';

/** The version that a write says it builds on. */
interface Base {
  baseRevision?: number | null;
  baseWriteId?: string | null;
}

export interface Save extends RecipeWriteDto {
  /** The sender's sign-in, if the save names no base. */
  baselessSessionId: string | null;
}

export interface Verdict {
  wins: boolean;
  /** Unnamed where a client leaves it to the times alone. */
  base: 'current' | 'stale' | 'unnamed';
}

/** A time in the future counts as now, so that a fast clock doesn't win for ever. */
export const clampToNow = (time?: string) =>
  new Date(Math.min(time ? Date.parse(time) : Infinity, Date.now()));

export const latest = (a: Date, b: Date) => (a > b ? a : b);

export const justAfter = (time: Date) => new Date(time.getTime() + 1);

/** Without an id of its own, the same save of the same revision is the same write. */
export const writeIdOf = (recipeId: string, write: RecipeWrite) =>
  write.writeId ??
  (write.baseRevision == null
    ? undefined
    : uuidFromText(JSON.stringify([recipeId, write]), uuidFromText.URL));

export const namesBase = ({ baseRevision, baseWriteId }: Base) =>
  (baseWriteId ?? baseRevision) != null;

/** A write on the current version always wins. Otherwise the later one does. */
export function judge(stored: StoredRecipe, write: Base, time: Date): Verdict {
  const base = baseOf(stored, write);
  return { base, wins: base === 'current' || time >= stored.updatedAt };
}

function baseOf(
  stored: StoredRecipe,
  { baseRevision, baseWriteId }: Base,
): Verdict['base'] {
  if (baseWriteId)
    return baseWriteId === stored.lastWriteId ? 'current' : 'stale';
  if (baseRevision == null) return 'unnamed';
  return baseRevision >= stored.contentRevision &&
    baseRevision <= stored.revision
    ? 'current'
    : 'stale';
}

/**
 * Whether a save that names no base comes from someone who knows the stored version: they made
 * it, they sent its revision back, or the recipe has had no other.
 */
export const hasSeen = (
  stored: StoredRecipe,
  { revision, baselessSessionId }: Save,
) =>
  baselessSessionId === stored.baselessSessionId ||
  baseOf(stored, { baseRevision: revision ?? 1 }) === 'current';

/** Publishing must not undo a hiding that came later and that its sender hadn't seen. */
export const mayPublish = (
  stored: StoredRecipe,
  { baseRevision }: Base,
  time: Date,
) =>
  baseRevision === stored.revision ||
  !stored.hiddenAt ||
  time >= stored.hiddenAt;

/** The columns that a switch of visibility writes. */
export const switchTo = (
  visibility: Visibility,
  stored: StoredRecipe,
  time: Date,
) => ({
  visibility,
  hiddenAt:
    visibility === 'private' ? latest(time, stored.hiddenAt ?? time) : null,
  revision: stored.revision + 1,
});

/** The switch that a winning save makes, if it asks for one and may have it. */
export function switchBySave(
  stored: StoredRecipe,
  write: RecipeWrite,
  time: Date,
) {
  const { visibility, baseRevision, baseWriteId } = write;
  if (!visibility || visibility === stored.visibility) return null;

  const base = baseOf(stored, write);
  const missedSwitch =
    base === 'current' && !baseWriteId && baseRevision !== stored.revision;
  const isAllowed =
    visibility === 'private' ||
    (base !== 'stale' && mayPublish(stored, write, time));
  return isAllowed && !missedSwitch ? switchTo(visibility, stored, time) : null;
}
