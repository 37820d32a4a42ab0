import { useMutation } from '@tanstack/react-query';
import { useToastOnError } from '../../components/overlays/Toast';
import type { Timer } from '../../services/cooking/timer';
import { useTimers } from './useTimers';

export function useChangeTimer(timer: Timer) {
  const timers = useTimers();
  return useMutation({
    ...useToastOnError(),
    mutationFn: (change: 'pause' | 'resume' | 'extend' | 'stop') =>
      timers[change](timer),
  });
}
