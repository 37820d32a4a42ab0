import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

export const ALARM_ACCESS_KEY = ['alarmAccess'];

/** Whether timers can ring outside the app. It is undefined until known. */
export function useAlarmAccess() {
  const { alarms } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ALARM_ACCESS_KEY,
    queryFn: () => alarms.access(),
  });

  useEffect(() => {
    // The cook may be back from the phone's settings.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return data;
}
