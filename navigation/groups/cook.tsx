import { CookModeScreen } from '../../screens/cook/CookModeScreen';
import { Stack } from '../stack';

export const cookScreens = (
  // A swipe turns the step, so it must not also leave the screen.
  <Stack.Group screenOptions={{ gestureEnabled: false }}>
    <Stack.Screen name="CookMode" component={CookModeScreen} />
  </Stack.Group>
);
