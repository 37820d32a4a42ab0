import { Linking } from 'react-native';
import type { Device } from '../services/device/Device';

export const links: Device['links'] = {
  initial: () => Linking.getInitialURL(),
  watch(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
