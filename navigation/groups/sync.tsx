import { LostVersionScreen } from '../../screens/sync/LostVersionScreen';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import { Stack } from '../stack';

export const syncScreens = (
  <Stack.Group>
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="LostVersion" component={LostVersionScreen} />
  </Stack.Group>
);
