import Check from 'lucide-react-native/icons/check';
import TimerIcon from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Badge } from '../../components/base/Badge';
import { Button } from '../../components/controls/Button';
import { useStartTimer } from '../../hooks/cook/useStartTimer';
import { useTimerList } from '../../hooks/cook/useTimerList';
import {
  planTimersIn,
  type TimerPlace,
} from '../../services/cooking/timerPlans';
import { formatLength } from '../../services/cooking/timerWords';
import { AlarmNotice } from './AlarmNotice';

interface Props {
  text: string;
  place: TimerPlace;
}

/** A button for each time that a step names. */
export function TimerOffers({ text, place }: Props) {
  const startTimer = useStartTimer();
  const plans = planTimersIn(text, place);
  const running = useTimerList().filter(
    ({ recipeId, step }) => recipeId === place.recipeId && step === place.step,
  );

  return (
    <>
      {plans.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {plans.map(plan => {
            const name = `${formatLength(plan.seconds)} timer`;
            return running.some(({ id }) => id === plan.id) ? (
              <View key={plan.id} className="max-w-full justify-center">
                <Badge hue="success" icon={Check} label={`${name} is set`} />
              </View>
            ) : (
              <Button
                key={plan.id}
                variant="tinted"
                icon={TimerIcon}
                label={`Start ${name}`}
                onPress={() => startTimer.mutate(plan)}
              />
            );
          })}
        </View>
      )}
      {running.length > 0 && !startTimer.isPending && <AlarmNotice />}
    </>
  );
}
