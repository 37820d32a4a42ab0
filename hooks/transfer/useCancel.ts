import { useCallback, useEffect, useRef } from 'react';

/** Signals for a transfer, which ends when the cook cancels or leaves the screen. */
export function useCancel() {
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  function newSignal() {
    running.current = new AbortController();
    return running.current.signal;
  }
  return { cancel, newSignal };
}
