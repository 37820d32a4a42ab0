import Star from 'lucide-react-native/icons/star';
import pluralize from 'pluralize';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { useDevice } from '../../../contexts/DeviceContext';
import type { Recipe } from '../../../shared/schemas/recipe';

const STARS = [1, 2, 3, 4, 5];

interface Props {
  rating: Recipe['rating'];
  /** Null clears the rating. */
  onRate: (stars: number | null) => void;
}

export const RatingCard = memo(function RatingCard({
  rating: { mine, average, count },
  onRate,
}: Props) {
  const { haptics } = useDevice();

  function rate(stars: number | null) {
    haptics.tap();
    onRate(stars);
  }

  return (
    <Card>
      <View className="-mt-2.5 min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text variant="label">{mine ? 'Your rating' : 'Rate this recipe'}</Text>
        {mine !== null && (
          <Button
            label="Clear"
            aria-label="Clear rating"
            variant="link"
            onPress={() => rate(null)}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View role="radiogroup" aria-label="Rating" className="-mx-2 flex-row">
          {STARS.map(stars => {
            const lit = stars <= (mine ?? 0);
            return (
              <Touchable
                key={stars}
                role="radio"
                aria-label={pluralize('star', stars, true)}
                aria-checked={stars === mine}
                className="items-center justify-center"
                onPress={() => rate(stars)}
              >
                <Icon
                  glyph={Star}
                  size={28}
                  tone={lit ? 'accent' : 'control'}
                  filled={lit}
                />
              </Touchable>
            );
          })}
        </View>
        <Text variant="small">
          {average === null
            ? 'No ratings yet'
            : `Average ${average.toFixed(1)} · ${pluralize('rating', count, true)}`}
        </Text>
      </View>
    </Card>
  );
});
