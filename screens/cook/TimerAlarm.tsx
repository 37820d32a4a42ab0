import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnTop } from '../../components/overlays/TopLayer';
import { useDevice } from '../../contexts/DeviceContext';
import { useSessionState } from '../../hooks/auth/useSessionState';
import { useAlarmAccess } from '../../hooks/cook/useAlarmAccess';
import { useChangeTimer } from '../../hooks/cook/useChangeTimer';
import { useNow } from '../../hooks/cook/useNow';
import { useRinging } from '../../hooks/cook/useRinging';
import { useTimerList } from '../../hooks/cook/useTimerList';
import { useTimers } from '../../hooks/cook/useTimers';
import { isUp, type Timer } from '../../services/cooking/timer';
import { RingingCard } from './RingingCard';

/** Rings over any screen or sheet when a timer is up. The app mounts it once. */
export function TimerAlarm() {
  const { alarms } = useDevice();
  const isSignedIn = useSessionState().account !== null;

  useEffect(() => {
    // An alarm names its recipe, which the phone's next user must not see.
    if (!isSignedIn) void alarms.cancelAll();
  }, [alarms, isSignedIn]);

  return isSignedIn ? <AccountAlarm /> : null;
}

function AccountAlarm() {
  const timers = useTimers();
  const access = useAlarmAccess();
  const list = useTimerList();

  useEffect(() => {
    if (access) void timers.setAllAlarms();
  }, [timers, access]);

  return list.length > 0 ? <FirstToRing timers={list} /> : null;
}

function FirstToRing({ timers }: { timers: Timer[] }) {
  const now = useNow();
  const timer = timers.find(candidate => isUp(candidate, now));
  return timer ? <Ringing key={timer.id} timer={timer} /> : null;
}

// Not a dialog, because iOS would refuse to show one while a sheet is open.
function Ringing({ timer }: { timer: Timer }) {
  useRinging(`Time’s up for ${timer.recipeTitle}`);
  const { top } = useSafeAreaInsets();
  const { mutate: change } = useChangeTimer(timer);

  return (
    <OnTop>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 items-center"
        style={{ top: top + 8 }}
      >
        <RingingCard
          timer={timer}
          onExtend={() => change('extend')}
          onStop={() => change('stop')}
        />
      </View>
    </OnTop>
  );
}
