import { Stack } from '../stack';

export const friendsScreens = <Stack.Group>{null}</Stack.Group>;
