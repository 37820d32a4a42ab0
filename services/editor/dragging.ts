const EDGE = 72;
const HANDLE_HEIGHT = 48;
const FASTEST = 14;

/**
 * The rows that a dragged row has passed, which it does at their middle, and
 * how far it has come: no further than the list's end.
 */
export function passing(
  order: readonly string[],
  heightOf: (id: string) => number,
  id: string,
  dragged: number,
) {
  const ids = dragged < 0 ? [...order].reverse() : order;
  const passed: string[] = [];
  let reach = 0;
  for (const other of ids.slice(ids.indexOf(id) + 1)) {
    if (Math.abs(dragged) > reach + heightOf(other) / 2) passed.push(other);
    reach += heightOf(other);
  }
  const sign = Math.sign(dragged);
  return {
    passed,
    places: sign * passed.length,
    distance: sign * Math.min(Math.abs(dragged), reach),
  };
}

/** Pixels to scroll in a frame for a row that is held `y` down the page: more, the nearer an edge. */
export function edgeSpeed(y: number, pageHeight: number) {
  const nearness = (gap: number) => Math.max(0, Math.min(1, 1 - gap / EDGE));
  return Math.round(
    FASTEST * (nearness(pageHeight - y - HANDLE_HEIGHT) - nearness(y)),
  );
}
