import type { Timer } from '../../services/cooking/timer';
import { TIMER_SHELF } from '../../services/cooking/Timers';
import { useShelf } from '../useShelf';

/** Every timer. The order is that of starting, so none moves under the cook's thumb. */
export function useTimerList() {
  const { data = [] } = useShelf<Timer>(TIMER_SHELF);
  return [...data].sort((a, b) => a.startedAt - b.startedAt);
}
