import { Stack } from '../stack';

export const transferScreens = <Stack.Group>{null}</Stack.Group>;
