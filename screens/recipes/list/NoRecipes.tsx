import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingState } from '../../../components/states/LoadingState';
import { useSyncStatus } from '../../../hooks/sync/useSyncStatus';
import { useStack } from '../../../navigation/types';

export function NoRecipes({ onAdd }: { onAdd: () => void }) {
  const stack = useStack();
  const { loaded, syncing } = useSyncStatus();

  if (!loaded && syncing)
    return <LoadingState label="Fetching your recipes…" />;
  return (
    <EmptyState
      icon={BookOpen}
      title={loaded ? 'No recipes yet' : 'Your recipes aren’t here yet'}
      message={
        loaded
          ? 'Type one in, scan a handwritten note or paste a link. They all end up here.'
          : 'They arrive as soon as the server can be reached. You can add new ones meanwhile.'
      }
    >
      <Button label="Add" icon={Plus} className="min-w-40" onPress={onAdd} />
      <Button
        label="Import from another app"
        variant="link"
        onPress={() => stack.navigate('Import')}
      />
    </EmptyState>
  );
}
