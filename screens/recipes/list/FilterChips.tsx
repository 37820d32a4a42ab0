import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { useCategories } from '../../../hooks/categories/useCategories';
import type { RecipeFilter } from '../../../services/search/listRecipes';
import { GUTTER } from '../../../theme/measures';

export interface FilterProps {
  filter: RecipeFilter;
  onChange: (change: RecipeFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  filter,
  onChange,
}: FilterProps) {
  const { data: categories = [] } = useCategories();

  function toggling<Key extends keyof RecipeFilter>(
    key: Key,
    value: RecipeFilter[Key],
  ) {
    const selected = filter[key] === value;
    return {
      selected,
      onPress: () => onChange({ [key]: selected ? undefined : value }),
    };
  }

  return (
    <ScrollView
      horizontal
      className="grow-0"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
    >
      <Chip label="Favorites" icon={Heart} {...toggling('favorites', true)} />
      <Chip
        label="Public"
        icon={UsersRound}
        {...toggling('visibility', 'public')}
      />
      <Chip
        label="Private"
        icon={Lock}
        {...toggling('visibility', 'private')}
      />
      {categories.map(({ id, name }) => (
        <Chip key={id} label={name} {...toggling('categoryId', id)} />
      ))}
    </ScrollView>
  );
});
