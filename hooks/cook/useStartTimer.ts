import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToastOnError } from '../../components/overlays/Toast';
import type { TimerPlan } from '../../services/cooking/timer';
import { ALARM_ACCESS_KEY } from './useAlarmAccess';
import { useTimers } from './useTimers';

export function useStartTimer() {
  const timers = useTimers();
  const queryClient = useQueryClient();
  return useMutation({
    ...useToastOnError(),
    mutationFn: (plan: TimerPlan) => timers.start(plan),
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: ALARM_ACCESS_KEY }),
  });
}
