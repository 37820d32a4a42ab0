import { Stack } from '../stack';

export const cookScreens = <Stack.Group>{null}</Stack.Group>;
