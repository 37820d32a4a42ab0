import type { QueuedWrite } from './WriteQueue';
import { subjectOf, type Write } from './writes';

/** Categories share one lane, because a name that one gives up may be the next one's. */
const laneOf = (write: Write) =>
  'categoryId' in write ? 'categories' : subjectOf(write);

function lanesNeededBy(write: Write) {
  if (write.kind === 'saveMenu')
    return write.menu.items.map(item => item.recipeId);
  const files = write.kind === 'saveRecipe' && write.save.categoryIds?.length;
  return files ? ['categories'] : [];
}

/** The writes that neither follow nor depend on one that is stuck. */
export function freeToOvertake(
  entries: QueuedWrite[],
  isStuck: (entry: QueuedWrite) => boolean,
) {
  const blocked = new Set<string | null>();
  return entries.filter(entry => {
    const { write } = entry;
    if (
      isStuck(entry) ||
      lanesNeededBy(write).some(lane => blocked.has(lane))
    ) {
      blocked.add(laneOf(write));
    }
    return !blocked.has(laneOf(write));
  });
}
