import { useEffect, useState } from 'react';

// Several times a second, so that a countdown never seems to skip one.
const TICK_MS = 250;

/** The present time. Its component renders again on every tick, so keep that small. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
