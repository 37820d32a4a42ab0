import PencilLine from 'lucide-react-native/icons/pencil-line';
import { RowsCard } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/LinkRow';
import { useShelf } from '../../hooks/useShelf';
import { useStack } from '../../navigation/types';
import { DRAFTS_SHELF, type KeptDraft } from '../../services/editor/keptDraft';

/** The way back to drafts that were left unsaved. With none, it shows nothing. */
export function UnsavedDrafts() {
  const navigation = useStack();
  const { data: drafts } = useShelf<KeptDraft>(DRAFTS_SHELF);
  if (!drafts?.length) return null;

  return (
    <RowsCard>
      {[...drafts]
        .sort((a, b) => b.keptAt - a.keptAt)
        .map(({ recipeId, base, values }) => (
          <LinkRow
            key={recipeId}
            icon={PencilLine}
            title={values.title.trim() || 'Untitled draft'}
            detail={base ? 'Unsaved changes' : 'Unsaved draft'}
            onPress={() => navigation.navigate('Editor', { recipeId })}
          />
        ))}
    </RowsCard>
  );
}
