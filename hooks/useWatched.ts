import { useSyncExternalStore } from 'react';
import type { Watched } from '../services/Watched';

export const useWatched = <Value>({ subscribe, get }: Watched<Value>) =>
  useSyncExternalStore(subscribe, get);
