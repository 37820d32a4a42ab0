import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { RecipePicture } from '../../../components/pictures/RecipePicture';
import { useOwnRecipe } from '../../../hooks/recipes/useOwnRecipe';
import { useStack } from '../../../navigation/types';

interface Props {
  recipeId: string;
  onAddAnother: () => unknown;
}

export function AlreadySaved({ recipeId, onAddAnother }: Props) {
  const stack = useStack();
  const { data: recipe } = useOwnRecipe(recipeId);
  return (
    <Card className="gap-2">
      <View
        role="status"
        aria-live="polite"
        className="flex-row flex-wrap items-center gap-3.5 pb-2"
      >
        {recipe && <RecipePicture recipe={recipe} />}
        <View className="shrink grow basis-[9rem] gap-1">
          <Text variant="smallLabel" tone="success">
            Already in your collection
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {recipe?.title}
          </Text>
        </View>
      </View>
      <Button
        label="Open recipe"
        onPress={() => stack.replace('RecipeDetail', { recipeId })}
      />
      <Button label="Add another" variant="outline" onPress={onAddAnother} />
    </Card>
  );
}
