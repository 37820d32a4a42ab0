import type { Device } from '../../../services/device/Device';

export const network: Device['network'] = {
  watch(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    addEventListener('online', report, { signal: watching.signal });
    addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
