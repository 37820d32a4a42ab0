import Copy from 'lucide-react-native/icons/copy';
import { RowsCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/layout/LinkRow';
import { useFriendRecipe } from '../../../hooks/friends/useFriendRecipe';
import { useOnline } from '../../../hooks/sync/useOnline';
import { useStack } from '../../../navigation/types';

/** Shows only while the cook may read the original. */
export function CopyOrigin({ originId }: { originId: string }) {
  const stack = useStack();
  const online = useOnline();
  const { data: origin } = useFriendRecipe(originId);
  if (!origin || !online) return null;

  return (
    <RowsCard>
      <LinkRow
        icon={Copy}
        title={`Copied from ${origin.owner?.displayName ?? 'your recipe'}`}
        detail={origin.title}
        onPress={() => stack.push('RecipeDetail', { recipeId: originId })}
      />
    </RowsCard>
  );
}
