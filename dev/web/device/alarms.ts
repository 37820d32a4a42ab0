import type { Alarms } from '../../../services/device/Device';

const timeouts = new Map<string, number>();

/** Desktop notifications. Unlike a phone's, they need the page to stay open. */
export const alarms: Alarms = {
  requestAccess: async () =>
    (await Notification.requestPermission()) === 'granted',

  async schedule({ id, title, body, ringsAt }) {
    const ring = () => new Notification(title, { body, tag: id });
    clearTimeout(timeouts.get(id));
    timeouts.set(id, window.setTimeout(ring, ringsAt - Date.now()));
  },

  cancel: async id => clearTimeout(timeouts.get(id)),
};
