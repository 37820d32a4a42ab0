import { Stack } from '../stack';

export const menusScreens = <Stack.Group>{null}</Stack.Group>;
