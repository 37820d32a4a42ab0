import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import type { ListedRecipe } from '../../services/store/listedRecipe';
import { useOwnQuery } from '../useOwnQuery';

const KEYS = { all: queryKeys.allRecipes, newest: queryKeys.newestRecipes };
const COVERED_WAIT_MS = 200;

/**
 * The cook's recipes, newest first. Each screen reads for itself, so that a
 * covered one can wait while the screen in view shows a change.
 */
export function useCollection(part: keyof typeof KEYS) {
  const { recipes } = useAccount();
  const client = useQueryClient();
  const navigation = useNavigation();
  const queryKey = KEYS[part];

  async function read() {
    if (!navigation.isFocused()) {
      await new Promise<void>(resume => setTimeout(resume, COVERED_WAIT_MS));
    }
    return recipes[part]();
  }

  const anotherScreensCopy = () =>
    client.getQueriesData<ListedRecipe[]>({ queryKey })[0]?.[1];

  return useOwnQuery([...queryKey, useRoute().key], read, {
    placeholderData: anotherScreensCopy,
    // The store hands back the same objects for unchanged recipes, so comparing thousands is wasted.
    structuralSharing: false,
  });
}
