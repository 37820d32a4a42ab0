import { ExportScreen } from '../../screens/transfer/ExportScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';
import { Stack } from '../stack';

export const transferScreens = (
  <Stack.Group>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
