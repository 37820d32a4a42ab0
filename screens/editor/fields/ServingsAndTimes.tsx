import Users from 'lucide-react-native/icons/users';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Stepper } from '../../../components/controls/Stepper';
import { FormField } from '../../../components/fields/FormField';
import { Card } from '../../../components/layout/Card';
import { Banner } from '../../../components/states/Banner';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';
import { formatMinutes, parseMinutes } from '../../../shared/recipes/durations';
import { RECIPE_LIMITS } from '../../../shared/schemas/recipe';

interface Props {
  form: RecipeForm;
}

export function ServingsAndTimes({ form }: Props) {
  return (
    <Card className="gap-3">
      <Servings form={form} />
      <View className="flex-row gap-3">
        <Minutes form={form} name="prepMin" label="Prep minutes" />
        <Minutes form={form} name="cookMin" label="Cook minutes" />
      </View>
      <FormField
        control={form.control}
        name="yieldText"
        label="Yield"
        placeholder="Such as 1 loaf"
      />
    </Card>
  );
}

function Servings({ form: { control } }: Props) {
  const { field: servings } = useController({ control, name: 'servings' });
  const { field: isAssumed } = useController({
    control,
    name: 'servingsAssumed',
  });

  return (
    <>
      {isAssumed.value && (
        <Banner
          hue="warning"
          icon={Users}
          title="Check the servings"
          message="The recipe doesn’t say how many it serves. Scaling and menus go by this number."
        >
          <Button
            variant="link"
            label={`${servings.value} is right`}
            onPress={() => isAssumed.onChange(false)}
          />
        </Banner>
      )}
      <Stepper
        label="Servings"
        value={servings.value}
        max={RECIPE_LIMITS.servings}
        onChange={servings.onChange}
      />
    </>
  );
}

function Minutes({
  form: { control },
  name,
  label,
}: Props & { name: 'prepMin' | 'cookMin'; label: string }) {
  const minutes = parseMinutes(useWatch({ control, name })) ?? 0;
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      hint={minutes > 60 ? formatMinutes(minutes) : undefined}
      inputMode="numeric"
      className="flex-1"
    />
  );
}
