import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../hooks/profile/useProfile';
import { displayRecipe } from '../../shared/recipes/displayRecipe';
import { RECIPE_LIMITS, type Draft } from '../../shared/schemas/recipe';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Stepper } from '../controls/Stepper';
import { BelowTheFold } from '../layout/BelowTheFold';
import { Card, RowsCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { IngredientLine } from './IngredientLine';
import { UnitSegments } from './UnitSegments';

const LEAST_HEIGHT = { scaler: 160, heading: 36, ingredient: 47 };

interface Props {
  recipe: Draft;
  /** The least distance from the screen's top at which it starts. */
  top?: number;
  servings?: number;
  /** Given, the scaler shows above the ingredients. */
  onScale?: (servings: number) => void;
  /** What follows the tips. */
  children?: ReactNode;
}

/** Ingredients, steps and tips, in the units that the cook prefers. */
export function RecipeBody({
  recipe,
  top = 0,
  servings = recipe.servings,
  onScale,
  children,
}: Props) {
  const { unitSystem } = useProfile();
  const { yieldText, ingredients, steps } = useMemo(
    () => displayRecipe(recipe, { servings, unitSystem }),
    [recipe, servings, unitSystem],
  );
  const topOfIngredient = (index: number) =>
    top +
    (onScale ? LEAST_HEIGHT.scaler : 0) +
    LEAST_HEIGHT.heading +
    index * LEAST_HEIGHT.ingredient;

  return (
    <>
      {onScale && (
        <Card className="gap-3">
          <Stepper
            label="Servings"
            hint={yieldText}
            value={servings}
            max={RECIPE_LIMITS.servings}
            onChange={onScale}
          />
          {ingredients.length > 0 && <UnitSegments />}
        </Card>
      )}
      <Groups title="Ingredients" groups={ingredients}>
        {items => (
          <RowsCard>
            {items.map(item => (
              <BelowTheFold key={item.index} top={topOfIngredient(item.index)}>
                <IngredientLine {...item} className="py-3" />
              </BelowTheFold>
            ))}
          </RowsCard>
        )}
      </Groups>
      <BelowTheFold
        top={
          ingredients.length > 0
            ? topOfIngredient(recipe.ingredients.length)
            : top
        }
      >
        <Groups title="Steps" groups={steps}>
          {items =>
            items.map(({ index, text }) => (
              <NumberedStep key={index} index={index} text={text} />
            ))
          }
        </Groups>
        {recipe.tips ? <Tips text={recipe.tips} /> : null}
        {children}
      </BelowTheFold>
    </>
  );
}

interface GroupsProps<Item> {
  title: string;
  groups: { title: string | null; items: Item[] }[];
  children: (items: Item[]) => ReactNode;
}

function Groups<Item>({ title, groups, children }: GroupsProps<Item>) {
  if (groups.length === 0) return null;
  return (
    <Section title={title}>
      {groups.map((group, position) => (
        <Fragment key={position}>
          {group.title ? (
            <Text
              role="heading"
              variant="overline"
              tone="accent"
              className="pt-1"
            >
              {group.title}
            </Text>
          ) : null}
          {children(group.items)}
        </Fragment>
      ))}
    </Section>
  );
}

const NumberedStep = memo(function NumberedStep({
  index,
  text,
}: {
  index: number;
  text: string;
}) {
  return (
    <View className="flex-row items-start gap-3 pb-1">
      <View className="min-w-7 items-center rounded-full bg-accent px-1.5 py-[5px]">
        <Text variant="smallLabel" tone="on-fill">
          {index + 1}
        </Text>
      </View>
      <Text selectable className="min-w-0 flex-1 pt-0.5">
        {text}
      </Text>
    </View>
  );
});

const Tips = memo(function Tips({ text }: { text: string }) {
  return (
    <View className="gap-2 rounded-card bg-warning-tint p-4">
      <View className="flex-row items-center gap-2">
        <Icon glyph={Lightbulb} size={18} tone="warning" />
        <Text role="heading" variant="cardTitle">
          Tips
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </View>
  );
});
