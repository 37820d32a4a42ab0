import { Stack } from '../stack';

export const captureScreens = <Stack.Group>{null}</Stack.Group>;
