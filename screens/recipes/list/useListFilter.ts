import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useCategories } from '../../../hooks/categories/useCategories';
import type { TabParams } from '../../../navigation/types';
import type { RecipeFilter } from '../../../services/search/listRecipes';

/** The chips and the order. They are the tab's params, so that other screens can open it filtered. */
export function useListFilter() {
  const navigation = useNavigation<NavigationProp<TabParams, 'Recipes'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Recipes'>>();
  // A deleted category has no chip left to switch it off.
  const categoryId = useCategories().data?.find(
    ({ id }) => id === params?.categoryId,
  )?.id;

  const filter = useMemo<RecipeFilter>(
    () => ({ sort: 'newest', ...params, categoryId }),
    [params, categoryId],
  );
  const onChange = useCallback(
    (change: RecipeFilter) => navigation.setParams(change),
    [navigation],
  );
  const clear = () => navigation.replaceParams({ sort: filter.sort });

  return { filter, onChange, clear };
}
