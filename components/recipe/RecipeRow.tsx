import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { formatMinutes } from '../../shared/recipes/durations';
import type { RecipeSummary } from '../../shared/schemas/recipe';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { RecipePicture } from '../pictures/RecipePicture';

interface Props {
  recipe: RecipeSummary;
  /** A further line under the facts. */
  detail?: string;
  onPress: () => unknown;
  onPressIn?: () => void;
}

export function RecipeRow({ recipe, detail, ...handlers }: Props) {
  const { title, owner, favorite, prepMin, cookMin } = recipe;
  const isPrivate = recipe.visibility === 'private';
  const average = recipe.rating.average?.toFixed(1);
  const minutes = (prepMin ?? 0) + (cookMin ?? 0);
  const facts = [
    minutes && formatMinutes(minutes),
    owner && `by ${owner.displayName}`,
  ].filter(Boolean);
  const spoken = [
    title,
    average && `rated ${average}`,
    ...facts,
    detail,
    favorite && 'favorite',
    isPrivate && 'private',
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      className="flex-row items-center gap-3.5 border-b border-separator py-3"
      {...handlers}
    >
      <RecipePicture recipe={recipe} />
      <View className="flex-1 gap-1">
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1">
          {average && <Icon glyph={Star} size={13} tone="accent" filled />}
          {average && (
            <Text variant="smallLabel" className="pr-2">
              {average}
            </Text>
          )}
          {facts.length > 0 && <Text variant="small">{facts.join(' · ')}</Text>}
          <View className="grow flex-row justify-end gap-2.5">
            {favorite && <Icon glyph={Heart} size={16} tone="accent" filled />}
            {isPrivate && <Icon glyph={Lock} size={16} tone="muted" />}
          </View>
        </View>
        {detail ? (
          <Text variant="small" tone="success">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
