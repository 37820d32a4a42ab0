import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { DRAW_DISTANCE, ListBody } from '../../../components/layout/ListBody';
import { RecipeRow } from '../../../components/recipe/RecipeRow';
import { ErrorState } from '../../../components/states/ErrorState';
import { usePullToRefresh } from '../../../hooks/friends/usePullToRefresh';
import { useWithFriendFavorites } from '../../../hooks/friends/useWithFriendFavorites';
import { useReadAhead } from '../../../hooks/recipes/useReadAhead';
import { useRecipeList } from '../../../hooks/recipes/useRecipeList';
import { useStack } from '../../../navigation/types';
import { messageOf } from '../../../services/AppError';
import type { RecipeFilter } from '../../../services/search/listRecipes';
import type { RecipeSummary } from '../../../shared/schemas/recipe';
import { InProgress } from './InProgress';

const Row = memo(function Row({ recipe }: { recipe: RecipeSummary }) {
  const stack = useStack();
  const readAhead = useReadAhead(recipe.id);
  return (
    <RecipeRow
      recipe={recipe}
      onPressIn={readAhead}
      onPress={() => stack.navigate('RecipeDetail', { recipeId: recipe.id })}
    />
  );
});

const renderRow = ({ item }: { item: RecipeSummary }) => <Row recipe={item} />;
const idOf = (recipe: RecipeSummary) => recipe.id;

interface Props {
  filter: RecipeFilter;
  search: string;
  empty: ReactElement;
}

export function RecipeList(props: Props) {
  const { filter, search } = props;
  const own = useRecipeList({ ...filter, search });
  const recipes = useWithFriendFavorites(own.data, filter, search);

  if (own.error)
    return <ErrorState message={messageOf(own.error)} onRetry={own.refetch} />;
  return <Rows recipes={recipes} {...props} />;
}

/** Apart from the queries, which follow the focus, so that opening a recipe measures no row. */
const Rows = memo(function Rows({
  recipes,
  filter,
  search,
  empty,
}: Props & { recipes?: RecipeSummary[] }) {
  const list = useRef<FlashListRef<RecipeSummary>>(null);
  const refresh = usePullToRefresh();
  const [isScrolled, setScrolled] = useState(false);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, search]);

  return (
    <ListBody
      ref={list}
      data={recipes}
      renderItem={renderRow}
      keyExtractor={idOf}
      ListHeaderComponent={InProgress}
      ListEmptyComponent={recipes && empty}
      // Each keystroke replaces the rows, spare ones too, so only those in view are kept until the cook scrolls.
      drawDistance={search && !isScrolled ? 0 : DRAW_DISTANCE}
      maxItemsInRecyclePool={1}
      onScroll={({ nativeEvent }) =>
        setScrolled(nativeEvent.contentOffset.y > 0)
      }
      onRefresh={refresh}
    />
  );
});
