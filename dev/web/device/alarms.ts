import type { Alarms } from '../../../services/device/Device';
import { openSettings } from './openSettings';

const timeouts = new Map<string, number>();

/** Desktop notifications. Unlike a phone's, they need the page to stay open. */
export const alarms: Alarms = {
  access: async () =>
    Notification.permission === 'granted' ? 'granted' : 'denied',
  requestAccess: async () => void (await Notification.requestPermission()),
  openSettings,

  async schedule({ id, title, body, ringsAt }) {
    const ring = () => new Notification(title, { body, tag: id });
    clearTimeout(timeouts.get(id));
    timeouts.set(id, window.setTimeout(ring, ringsAt - Date.now()));
  },

  cancel: async id => clearTimeout(timeouts.get(id)),
  cancelAll: async () => timeouts.forEach(timeout => clearTimeout(timeout)),
};
