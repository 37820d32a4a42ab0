import { EditorScreen } from '../../screens/editor/EditorScreen';
import { SourceNoteScreen } from '../../screens/editor/note/SourceNoteScreen';
import { Stack } from '../stack';

export const editorScreens = (
  <Stack.Group>
    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="SourceNote" component={SourceNoteScreen} />
  </Stack.Group>
);
