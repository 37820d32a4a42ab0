import { useController } from 'react-hook-form';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FormField } from '../../../components/fields/FormField';
import { Card } from '../../../components/layout/Card';
import type { MenuFormControl } from './useMenuForm';

/** What the model should mind when it chooses dishes. */
export function WishFields({ control }: { control: MenuFormControl }) {
  const { value, onChange } = useController({
    control,
    name: 'preferMine',
  }).field;
  return (
    <>
      <Card>
        <SwitchRow
          label="Prefer my recipes"
          hint="Favorites and top-rated first"
          value={value ?? false}
          onChange={onChange}
        />
      </Card>
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Vegetarian, quick, nothing spicy"
        multiline
      />
    </>
  );
}
