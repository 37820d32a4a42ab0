import { useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useDevice } from '../../contexts/DeviceContext';
import { Timers } from '../../services/cooking/Timers';

export function useTimers() {
  const { shelves } = useAccount();
  const { alarms } = useDevice();
  return useMemo(() => new Timers(shelves, alarms), [shelves, alarms]);
}
