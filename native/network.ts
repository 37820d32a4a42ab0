import NetInfo from '@react-native-community/netinfo';
import { apiUrl } from '../app.json';
import { paths } from '../services/api/paths';
import type { Device } from '../services/device/Device';

// "Online" means that our server answers. Left alone, the library asks a third party.
NetInfo.configure({
  reachabilityUrl: apiUrl + paths.health,
  reachabilityTest: response => Promise.resolve(response.ok),
  useNativeReachability: false,
});

export const network: Device['network'] = {
  watch: listener =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      // Both are null until known.
      listener(isConnected !== false && isInternetReachable !== false),
    ),
};
