import { BackHeader } from '../../../components/layout/Headers';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { ZoomableNote } from './ZoomableNote';

export function SourceNoteScreen({ route }: ScreenProps<'SourceNote'>) {
  return (
    <Screen
      header={<BackHeader title="Scanned note" subtitle="Only you see it" />}
    >
      <ZoomableNote photo={route.params.url} />
    </Screen>
  );
}
