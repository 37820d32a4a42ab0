import { Text } from '../../components/base/Text';
import { Stepper } from '../../components/controls/Stepper';
import { Sheet } from '../../components/overlays/Sheet';
import { RECIPE_LIMITS } from '../../shared/schemas/recipe';
import {
  IngredientChecklist,
  type ChecklistProps,
} from './IngredientChecklist';

interface Props extends ChecklistProps {
  visible: boolean;
  onClose: () => void;
}

export function IngredientsSheet({
  ingredients,
  progress,
  onChange,
  ...sheet
}: Props) {
  const sections = [...new Set(ingredients.map(line => line.section))];

  return (
    <Sheet title="Ingredients" {...sheet}>
      {ingredients.length === 0 ? (
        <Text tone="muted">This recipe lists none. Edit it to add them.</Text>
      ) : (
        <Stepper
          label="Servings"
          value={progress.servings}
          max={RECIPE_LIMITS.servings}
          onChange={servings => onChange({ servings })}
        />
      )}
      {sections.map(section => (
        <IngredientChecklist
          key={section ?? ''}
          title={section}
          ingredients={ingredients.filter(line => line.section === section)}
          progress={progress}
          onChange={onChange}
        />
      ))}
    </Sheet>
  );
}
