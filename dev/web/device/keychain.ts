import type { Keychain } from '../../../services/device/Device';

const KEY = 'keychain';

export const keychain: Keychain = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
