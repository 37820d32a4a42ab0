import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSaveCategory } from '../../hooks/categories/useSaveCategory';
import { messageOf } from '../../services/AppError';
import {
  categoryWriteSchema,
  type Category,
} from '../../shared/schemas/category';
import { Button } from '../controls/Button';
import { FormField } from '../fields/FormField';
import { Sheet } from '../overlays/Sheet';

interface Props {
  /** Given, the sheet renames it; left out, it makes a new one. */
  category?: Category;
  visible: boolean;
  onClose: () => void;
  onSaved?: (category: Category) => void;
}

export function CategorySheet(props: Props) {
  return (
    <Sheet
      title={props.category ? 'Rename category' : 'New category'}
      visible={props.visible}
      onClose={props.onClose}
    >
      <NameForm {...props} />
    </Sheet>
  );
}

function NameForm({ category, onClose, onSaved }: Props) {
  const saveCategory = useSaveCategory();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(categoryWriteSchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const submit = handleSubmit(({ name }) =>
    saveCategory.mutate(
      { id: category?.id, name },
      {
        onSuccess(saved) {
          onClose();
          onSaved?.(saved);
        },
        onError: error => setError('name', { message: messageOf(error) }),
      },
    ),
  );

  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="name"
        label="Category name"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button
        label={category ? 'Rename' : 'Create'}
        busy={saveCategory.isPending}
        onPress={submit}
      />
    </>
  );
}
