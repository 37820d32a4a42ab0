import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { RowsCard } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/LinkRow';
import { useChangeTimer } from '../../hooks/cook/useChangeTimer';
import { useStack } from '../../navigation/types';
import { isPaused, isUp } from '../../services/cooking/timer';
import { formatLength, timerName } from '../../services/cooking/timerWords';
import { Countdown, type TimerProps } from './Countdown';

export function TimerCard({
  timer,
  now,
  onLeave,
}: TimerProps & { onLeave: () => void }) {
  const navigation = useStack();
  const { mutate: change } = useChangeTimer(timer);

  function goToRecipe() {
    const { recipeId, servings } = timer;
    onLeave();
    navigation.navigate('CookMode', { recipeId, servings });
  }

  return (
    <RowsCard role="group" aria-label={timerName(timer)}>
      <View className="flex-row flex-wrap items-center justify-between gap-y-2 py-3">
        <Countdown timer={timer} now={now} />
        <View className="flex-row items-center gap-1.5">
          <Chip
            label={`+${formatLength(timer.extraSeconds)}`}
            onPress={() => change('extend')}
          />
          <IconButton
            icon={isPaused(timer) ? Play : Pause}
            label={isPaused(timer) ? 'Resume' : 'Pause'}
            variant="inset"
            disabled={isUp(timer, now)}
            onPress={() => change(isPaused(timer) ? 'resume' : 'pause')}
          />
          <IconButton
            icon={X}
            label="Stop timer"
            variant="inset"
            onPress={() => change('stop')}
          />
        </View>
      </View>
      <LinkRow title={timer.recipeTitle} onPress={goToRecipe} />
    </RowsCard>
  );
}
