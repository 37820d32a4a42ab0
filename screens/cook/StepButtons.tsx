import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import type { PagingProps } from './StepPager';

interface Props extends PagingProps {
  onShowIngredients: () => void;
  onFinish: () => void;
}

export function StepButtons({
  at,
  count,
  onGoTo,
  onShowIngredients,
  onFinish,
}: Props) {
  const isLast = at === count - 1;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label="Previous step"
        variant="inset"
        disabled={at === 0}
        onPress={() => onGoTo(at - 1)}
      />
      <Button
        label="Ingredients"
        variant="outline"
        className="grow"
        onPress={onShowIngredients}
      />
      <Button
        label={isLast ? 'Finish' : 'Next'}
        className="grow-[4]"
        onPress={isLast ? onFinish : () => onGoTo(at + 1)}
      />
    </View>
  );
}
