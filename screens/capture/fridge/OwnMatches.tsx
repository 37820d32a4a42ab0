import { View } from 'react-native';
import { Section } from '../../../components/layout/Section';
import { RecipeRow } from '../../../components/recipe/RecipeRow';
import { useFridgeMatches } from '../../../hooks/recipes/useFridgeMatches';
import { useStack } from '../../../navigation/types';
import type { FoodMatch } from '../../../services/search/matchFoods';

const describe = ({ matched, missing }: FoodMatch) =>
  `Uses ${matched.join(', ')} · needs ${missing ? `${missing} more` : 'nothing else'}`;

/** The cook's own recipes that use the most of these foods. */
export function OwnMatches({ foods }: { foods: string[] }) {
  const stack = useStack();
  const { data: matches = [] } = useFridgeMatches(foods);
  if (matches.length === 0) return null;

  return (
    <Section title="From your recipes">
      <View className="-mt-3">
        {matches.map(match => (
          <RecipeRow
            key={match.recipe.id}
            recipe={match.recipe}
            detail={describe(match)}
            onPress={() =>
              stack.navigate('RecipeDetail', { recipeId: match.recipe.id })
            }
          />
        ))}
      </View>
    </Section>
  );
}
