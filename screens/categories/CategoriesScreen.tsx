import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { RowsCard } from '../../components/layout/Card';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToastOnError } from '../../components/overlays/Toast';
import { CategorySheet } from '../../components/recipe/CategorySheet';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useCategories } from '../../hooks/categories/useCategories';
import { useCategoryCounts } from '../../hooks/categories/useCategoryCounts';
import { useDeleteCategory } from '../../hooks/categories/useDeleteCategory';
import { useStack } from '../../navigation/types';
import type { Category } from '../../shared/schemas/category';

export function CategoriesScreen() {
  const { data: categories, error } = useCategories();
  const counts = useCategoryCounts();
  const [creating, setCreating] = useState(false);

  return (
    <Screen
      header={<BackHeader title="Categories" />}
      footer={
        <Button
          label="New category"
          icon={Plus}
          onPress={() => setCreating(true)}
        />
      }
    >
      <ScrollBody>
        <ErrorBanner error={error} />
        {categories?.length === 0 && (
          <EmptyState
            icon={Tags}
            title="No categories yet"
            message="Make your own, such as Weeknights or Baking. A recipe can be in several."
          />
        )}
        {categories?.length ? (
          <RowsCard>
            {categories.map(category => (
              <CategoryRow
                key={category.id}
                category={category}
                count={counts[category.id] ?? 0}
              />
            ))}
          </RowsCard>
        ) : null}
      </ScrollBody>
      <CategorySheet visible={creating} onClose={() => setCreating(false)} />
    </Screen>
  );
}

function CategoryRow({
  category,
  count,
}: {
  category: Category;
  count: number;
}) {
  const { id, name } = category;
  const stack = useStack();
  const deleteCategory = useDeleteCategory();
  const toastOnError = useToastOnError();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const close = () => setAction(null);

  return (
    <View className="-mr-2 flex-row items-center">
      <Touchable
        className="flex-1 py-3"
        onPress={() =>
          stack.popTo('Tabs', { screen: 'Recipes', params: { categoryId: id } })
        }
      >
        <Text variant="label">{name}</Text>
        <Text variant="small">{pluralize('recipe', count, true)}</Text>
      </Touchable>
      <IconButton
        icon={Pencil}
        label={`Rename ${name}`}
        tone="muted"
        onPress={() => setAction('rename')}
      />
      <IconButton
        icon={Trash}
        label={`Delete ${name}`}
        tone="muted"
        onPress={() => setAction('delete')}
      />
      <CategorySheet
        category={category}
        visible={action === 'rename'}
        onClose={close}
      />
      <ConfirmDialog
        destructive
        title={`Delete “${name}”?`}
        message="Its recipes stay in your collection."
        confirmLabel="Delete category"
        visible={action === 'delete'}
        onClose={close}
        onConfirm={() => {
          close();
          deleteCategory.mutate(id, toastOnError);
        }}
      />
    </View>
  );
}
