import { keepPreviousData } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { queryKeys } from '../../services/queryKeys';
import { matchFoods } from '../../services/search/matchFoods';
import { useOwnQuery } from '../useOwnQuery';

export function useFridgeMatches(foods: string[]) {
  const { recipes } = useAccount();
  return useOwnQuery(
    queryKeys.fridgeMatches(foods),
    async () => matchFoods(await recipes.all(), foods),
    { placeholderData: keepPreviousData },
  );
}
