import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Stepper } from '../../components/controls/Stepper';
import { Card } from '../../components/layout/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { useStartTimer } from '../../hooks/cook/useStartTimer';
import { planTimer, type TimerPlace } from '../../services/cooking/timerPlans';
import { newId } from '../../services/newId';
import { formatMinutes } from '../../shared/recipes/durations';

const USUAL_MINUTES = [2, 5, 10, 15, 20, 30, 45, 60, 90, 120];
const MOST_MINUTES = 720;

interface Props {
  place: TimerPlace;
  visible: boolean;
  onClose: () => void;
}

/** For the steps that say "until golden". */
export function NewTimerSheet({ place, ...sheet }: Props) {
  const startTimer = useStartTimer();
  const [minutes, setMinutes] = useState(5);

  function start() {
    sheet.onClose();
    startTimer.mutate({ ...planTimer(place, minutes * 60), id: newId() });
  }

  return (
    <Sheet title="New timer" {...sheet}>
      <Card>
        <Stepper
          label="Minutes"
          value={minutes}
          max={MOST_MINUTES}
          onChange={setMinutes}
        />
      </Card>
      <View className="flex-row flex-wrap gap-x-2">
        {USUAL_MINUTES.map(usual => (
          <Chip
            key={usual}
            label={formatMinutes(usual)}
            selected={usual === minutes}
            onPress={() => setMinutes(usual)}
          />
        ))}
      </View>
      {/* The sheet takes a moment to leave, and a second tap must not start a second timer. */}
      <Button label="Start timer" disabled={!sheet.visible} onPress={start} />
    </Sheet>
  );
}
