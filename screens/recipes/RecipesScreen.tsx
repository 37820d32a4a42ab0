import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/fields/SearchField';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecipeCounts } from '../../hooks/recipes/useRecipeCounts';
import { useStack } from '../../navigation/types';
import { SyncIndicator } from '../sync/SyncIndicator';
import { AddSheet } from './list/AddSheet';
import { FilterChips } from './list/FilterChips';
import { NoRecipes } from './list/NoRecipes';
import { RecipeList } from './list/RecipeList';
import { SortButton } from './list/SortButton';
import { useListFilter } from './list/useListFilter';

export function RecipesScreen() {
  const stack = useStack();
  const [adding, setAdding] = useState(false);

  return (
    <Screen
      header={
        <TabHeader title="Recipes">
          <SyncIndicator />
          <IconButton
            icon={Tags}
            label="Categories"
            variant="inset"
            onPress={() => stack.navigate('Categories')}
          />
          <IconButton
            icon={Plus}
            label="Add a recipe"
            variant="accent"
            onPress={() => setAdding(true)}
          />
        </TabHeader>
      }
    >
      <Collection onAdd={() => setAdding(true)} />
      <AddSheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

/** Apart from the header, which a keystroke then leaves alone. */
function Collection({ onAdd }: { onAdd: () => void }) {
  const [search, setSearch] = useState('');
  const { filter, onChange, clear } = useListFilter();
  const total = useRecipeCounts().data?.recipes ?? 0;

  const noMatch = (
    <EmptyState
      icon={SearchX}
      title="No recipes match"
      message="Try fewer words, or switch a filter off."
    >
      <Button
        label="Show all recipes"
        variant="outline"
        onPress={() => {
          setSearch('');
          clear();
        }}
      />
    </EmptyState>
  );

  return (
    <>
      <View className="gap-2 pb-1">
        <View className="flex-row items-center gap-2 px-gutter">
          <View className="flex-1">
            <SearchField
              label="Search by title or ingredient"
              placeholder={total > 1 ? `Search ${total} recipes` : 'Search'}
              value={search}
              onChangeText={setSearch}
            />
          </View>
          <SortButton filter={filter} onChange={onChange} />
        </View>
        <FilterChips filter={filter} onChange={onChange} />
      </View>
      <RecipeList
        filter={filter}
        search={search}
        empty={
          search ||
          filter.favorites ||
          filter.visibility ||
          filter.categoryId ? (
            noMatch
          ) : (
            <NoRecipes onAdd={onAdd} />
          )
        }
      />
    </>
  );
}
