import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/fields/SearchField';
import { BackHeader } from '../../components/layout/Headers';
import { ListBody } from '../../components/layout/ListBody';
import { Screen } from '../../components/layout/Screen';
import { RecipeRow } from '../../components/recipe/RecipeRow';
import { EmptyState } from '../../components/states/EmptyState';
import { useMenuEditor } from '../../hooks/menus/useMenuEditor';
import { useRecipeList } from '../../hooks/recipes/useRecipeList';
import type { ScreenProps } from '../../navigation/types';
import { slotName } from './wording';

export function PickRecipeScreen({
  route,
  navigation,
}: ScreenProps<'PickRecipe'>) {
  const { menuId, slot } = route.params;
  const edit = useMenuEditor(menuId);
  const [search, setSearch] = useState('');
  const [favorites, setFavorites] = useState(false);
  const { data: recipes, error } = useRecipeList({ search, favorites });
  if (error) throw error;

  async function pick(recipeId: string) {
    // A second tap, while the screen slides away, would go back once more.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    await edit(editor => editor.pickRecipe(slot, recipeId));
  }

  const empty =
    search || favorites ? (
      <EmptyState
        icon={SearchX}
        title="No recipes match"
        message="Try fewer words, or look beyond your favorites."
      />
    ) : (
      <EmptyState
        icon={BookOpen}
        title="No recipes to pick from"
        message="Add some on the Recipes tab, and they show up here."
      />
    );

  return (
    <Screen
      header={
        <BackHeader closes title="Pick a recipe" subtitle={slotName(slot)} />
      }
    >
      <View className="flex-row items-center gap-2 px-gutter pb-1">
        <View className="flex-1">
          <SearchField
            label="Search my recipes"
            value={search}
            onChangeText={setSearch}
          />
        </View>
        <IconButton
          icon={Heart}
          label="Favorites only"
          role="checkbox"
          aria-checked={favorites}
          variant="inset"
          filled={favorites}
          tone={favorites ? 'accent' : 'strong'}
          onPress={() => setFavorites(!favorites)}
        />
      </View>
      <ListBody
        data={recipes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RecipeRow recipe={item} onPress={() => pick(item.id)} />
        )}
        ListEmptyComponent={recipes && empty}
      />
    </Screen>
  );
}
