import { useEffect, useState } from 'react';

/**
 * Follows `value` a frame behind. Unlike `useDeferredValue`, it starts no render
 * that React may abandon: NativeWind never lets go of the new views of such a render.
 */
export function useAFrameLater<Value>(value: Value, initial: Value) {
  const [shown, setShown] = useState(initial);

  useEffect(() => {
    if (shown === value) return;
    const frame = requestAnimationFrame(() => setShown(value));
    return () => cancelAnimationFrame(frame);
  }, [shown, value]);

  return shown;
}
