import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { Section } from '../../../components/layout/Section';
import { CategorySheet } from '../../../components/recipe/CategorySheet';
import { useCategories } from '../../../hooks/categories/useCategories';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';

export function CategoriesField({ form }: { form: RecipeForm }) {
  const { data: categories = [] } = useCategories();
  const [isNaming, setNaming] = useState(false);
  const {
    field: { value: chosen, onChange },
  } = useController({ control: form.control, name: 'categoryIds' });

  function choose(id: string, isChosen: boolean) {
    const others = chosen.filter(other => other !== id);
    onChange(isChosen ? [...others, id] : others);
  }

  return (
    <Section title="Categories">
      <View className="flex-row flex-wrap gap-x-2">
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={chosen.includes(id)}
            onPress={() => choose(id, !chosen.includes(id))}
          />
        ))}
        <Chip
          icon={Plus}
          label="New category"
          onPress={() => setNaming(true)}
        />
      </View>
      <CategorySheet
        visible={isNaming}
        onClose={() => setNaming(false)}
        onSaved={({ id }) => choose(id, true)}
      />
    </Section>
  );
}
