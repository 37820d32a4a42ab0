import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Device } from '../services/device/Device';

// The library has one switch, and cook mode and AI jobs may both hold it.
const holders = new Set<symbol>();

export const screen: Device['screen'] = {
  keepAwake() {
    const holder = Symbol();
    holders.add(holder);
    activateKeepAwake();
    return () => {
      holders.delete(holder);
      if (holders.size === 0) deactivateKeepAwake();
    };
  },
};
