import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Device } from '../services/device/Device';

export const screen: Device['screen'] = {
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
