import type { Device } from '../../../services/device/Device';

export const screen: Device['screen'] = {
  keepAwake() {
    // A hidden tab or a low battery refuses the lock.
    const request = navigator.wakeLock.request().catch(() => null);
    return () => void request.then(lock => lock?.release());
  },
};
