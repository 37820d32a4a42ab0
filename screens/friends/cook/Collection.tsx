import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../../components/fields/SearchField';
import { ListBody } from '../../../components/layout/ListBody';
import { RecipeRow } from '../../../components/recipe/RecipeRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { useCookRecipes } from '../../../hooks/friends/useCookRecipes';
import { usePullToRefresh } from '../../../hooks/friends/usePullToRefresh';
import { useStack } from '../../../navigation/types';
import type { CookProfile } from '../../../shared/schemas/friends';
import { ListEnd } from '../ListEnd';
import { CookHeading } from './CookHeading';

export function Collection({ cook }: { cook: CookProfile }) {
  const { username, displayName, recipeCount = 0 } = cook;
  const stack = useStack();
  const refresh = usePullToRefresh();
  const [search, setSearch] = useState('');
  const recipes = useCookRecipes(username, search);

  const empty =
    recipeCount > 0 ? (
      <EmptyState
        icon={SearchX}
        title="No recipes match"
        message="Try fewer words, or an ingredient."
      />
    ) : (
      <EmptyState
        icon={BookOpen}
        title="Nothing shared yet"
        message={`Recipes show here when ${displayName} makes them public.`}
      />
    );

  return (
    <ListBody
      data={recipes.items}
      keyExtractor={recipe => recipe.id}
      // The heading names the cook, so the rows needn't.
      renderItem={({ item: { owner, ...recipe } }) => (
        <RecipeRow
          recipe={recipe}
          onPress={() =>
            stack.navigate('RecipeDetail', { recipeId: recipe.id })
          }
        />
      )}
      ListHeaderComponent={
        <View className="gap-5 pb-1">
          <CookHeading
            cook={cook}
            detail={pluralize('recipe', recipeCount, true)}
          />
          {recipeCount > 0 && (
            <SearchField
              label="Search their recipes"
              value={search}
              onChangeText={setSearch}
            />
          )}
        </View>
      }
      ListEmptyComponent={recipes.items && empty}
      ListFooterComponent={<ListEnd list={recipes} />}
      onEndReached={recipes.loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh}
    />
  );
}
