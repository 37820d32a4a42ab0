import { Stack } from '../stack';

export const editorScreens = <Stack.Group>{null}</Stack.Group>;
