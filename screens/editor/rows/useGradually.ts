import { useEffect, useState } from 'react';

const AT_ONCE = 5;

/**
 * The rows to draw now. When many are new, as after a paste, they come a few
 * at a time, because drawing them all at once would freeze the screen.
 */
export function useGradually<Row extends { id: string }>(rows: Row[]) {
  const [drawn, setDrawn] = useState<ReadonlySet<string>>(new Set());
  const waiting = rows.filter(({ id }) => !drawn.has(id));
  const later = new Set(waiting.slice(AT_ONCE));
  const shown = rows.filter(row => !later.has(row));

  useEffect(() => {
    if (waiting.length === 0) return;
    const next = setTimeout(() => setDrawn(new Set(shown.map(({ id }) => id))));
    return () => clearTimeout(next);
  });
  return shown;
}
