import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../contexts/DeviceContext';
import { useSessionState } from '../../hooks/auth/useSessionState';
import { useAlarmAccess } from '../../hooks/cook/useAlarmAccess';
import { useNow } from '../../hooks/cook/useNow';
import { useTimerList } from '../../hooks/cook/useTimerList';
import { useTimers } from '../../hooks/cook/useTimers';
import { isUp, type Timer } from '../../services/cooking/timer';
import { RingingCard } from './RingingCard';

/** Rings over any screen when a timer is up. The app mounts it once. */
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

// Not a dialog, because iOS would refuse to show one while a sheet is open.
function FirstToRing({ timers }: { timers: Timer[] }) {
  const { top } = useSafeAreaInsets();
  const now = useNow();
  const timer = timers.find(candidate => isUp(candidate, now));
  if (!timer) return null;

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ top: top + 8 }}
    >
      <RingingCard key={timer.id} timer={timer} />
    </View>
  );
}
