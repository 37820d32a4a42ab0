import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Touchable } from '../../components/base/Touchable';
import { Sheet } from '../../components/overlays/Sheet';
import { useNow } from '../../hooks/cook/useNow';
import { useTimerList } from '../../hooks/cook/useTimerList';
import type { Timer } from '../../services/cooking/timer';
import { GUTTER } from '../../theme/measures';
import { AlarmNotice } from './AlarmNotice';
import { Countdown } from './Countdown';
import { TimerCard } from './TimerCard';

const edgeToEdge = { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER };
const row = { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 };

/** A strip of the timers that are set, if any. It belongs inside a page's gutters. */
export function RunningTimers() {
  const timers = useTimerList();
  return timers.length > 0 ? <TimerStrip timers={timers} /> : null;
}

function TimerStrip({ timers }: { timers: Timer[] }) {
  const now = useNow();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={edgeToEdge}
        contentContainerStyle={row}
      >
        {timers.map(timer => (
          <Touchable
            key={timer.id}
            accessibilityHint="Opens the timers"
            className="rounded-[28px] border border-separator bg-surface py-1.5 pl-1.5 pr-4"
            onPress={() => setOpen(true)}
          >
            <Countdown timer={timer} now={now} />
          </Touchable>
        ))}
      </ScrollView>
      <Sheet title="Timers" visible={open} onClose={close}>
        {timers.map(timer => (
          <TimerCard key={timer.id} timer={timer} now={now} onLeave={close} />
        ))}
        <AlarmNotice />
      </Sheet>
    </>
  );
}
