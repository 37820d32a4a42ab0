import Star from 'lucide-react-native/icons/star';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Avatar } from '../../../components/pictures/Avatar';
import { RecipePicture } from '../../../components/pictures/RecipePicture';
import { useStack } from '../../../navigation/types';
import type { RecipeSummary } from '../../../shared/schemas/recipe';

export const FeedTile = memo(function FeedTile({
  recipe,
}: {
  recipe: RecipeSummary;
}) {
  const { id, title, owner } = recipe;
  const stack = useStack();
  const average = recipe.rating.average?.toFixed(1);
  const spoken = [
    title,
    owner && `by ${owner.displayName}`,
    average && `rated ${average}`,
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      className="gap-1.5 pb-5"
      onPress={() => stack.navigate('RecipeDetail', { recipeId: id })}
    >
      <View className="mb-0.5 aspect-square w-full">
        <FillingPicture recipe={recipe} />
        {average && (
          <View className="absolute right-2 top-2 flex-row items-center gap-1 rounded-full bg-surface px-2 py-0.5">
            <Icon glyph={Star} size={12} tone="accent" filled />
            <Text variant="smallLabel" tone="strong">
              {average}
            </Text>
          </View>
        )}
      </View>
      <Text variant="cardTitle" numberOfLines={3}>
        {title}
      </Text>
      {owner && (
        <View className="flex-row items-center gap-1.5">
          <Avatar profile={owner} size={22} />
          <Text variant="small" numberOfLines={1} className="flex-1">
            {owner.displayName}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

function FillingPicture({ recipe }: { recipe: RecipeSummary }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <RecipePicture recipe={recipe} size={width} />}
    </View>
  );
}
