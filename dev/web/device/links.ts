import type { Device } from '../../../services/device/Device';

/** The preview takes a link after `#`, as in `/#ladlebook://add?url=…`. */
function takeLink() {
  const link = location.hash.slice(1);
  history.replaceState(null, '', location.pathname);
  return link || null;
}

const launchLink = takeLink();
const listeners = new Set<(url: string) => void>();

addEventListener('hashchange', () => {
  const link = takeLink();
  if (link) listeners.forEach(listener => listener(link));
});

export const links: Device['links'] = {
  initial: async () => launchLink,
  watch(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
