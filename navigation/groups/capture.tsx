import { FridgeScreen } from '../../screens/capture/fridge/FridgeScreen';
import { FromLinkScreen } from '../../screens/capture/link/FromLinkScreen';
import { ScanNoteScreen } from '../../screens/capture/scan/ScanNoteScreen';
import { Stack } from '../stack';

export const captureScreens = (
  <Stack.Group>
    <Stack.Screen name="ScanNote" component={ScanNoteScreen} />
    <Stack.Screen name="FromLink" component={FromLinkScreen} />
    <Stack.Screen name="Fridge" component={FridgeScreen} />
  </Stack.Group>
);
