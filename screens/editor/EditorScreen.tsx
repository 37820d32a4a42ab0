import BookX from 'lucide-react-native/icons/book-x';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { useEditorStart } from '../../hooks/editor/useEditorStart';
import type { ScreenProps } from '../../navigation/types';
import { messageOf } from '../../services/AppError';
import { Editor } from './Editor';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { recipeId, draft, fridge, ...options } = route.params ?? {};
  const {
    data: start,
    error,
    isPending,
    refetch,
  } = useEditorStart(recipeId, draft);

  if (isPending) return null;
  if (start) {
    return (
      <Editor
        start={start}
        fridgeIdea={fridge ? draft : undefined}
        {...options}
      />
    );
  }
  return (
    <Screen header={<BackHeader closes />}>
      <ScrollBody>
        {error && <ErrorState message={messageOf(error)} onRetry={refetch} />}
        {start === null && (
          <EmptyState
            icon={BookX}
            title="This recipe is gone"
            message="It was deleted, so there is nothing to edit."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
