import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useToastOnError } from '../../components/overlays/Toast';
import { useAccount } from '../../contexts/AccountContext';
import type { CaptureJob, CaptureKind } from '../../services/ai/captureRunners';

interface Options<Kind extends CaptureKind> {
  /** Needed only where several jobs of a kind can run. */
  id?: string;
  /** Leaving the screen forgets a job that is no longer at work, since the cook has seen it. */
  forgetOnLeaving?: boolean;
  /** Called when the job is done and the screen is in front, in either order. */
  onDone?: (result: NonNullable<CaptureJob<Kind>['result']>) => void;
}

export function useAiJob<Kind extends CaptureKind>(
  kind: Kind,
  { id = kind, forgetOnLeaving, onDone }: Options<Kind> = {},
) {
  const { aiJobs } = useAccount();
  const { onError } = useToastOnError();
  const job = useSyncExternalStore(aiJobs.all.subscribe, () =>
    aiJobs.all.get().find(each => each.id === id),
  ) as CaptureJob<Kind> | undefined;

  const ready = useIsFocused() && job?.state === 'done';
  const deliver = useEffectEvent(() => job?.result && onDone?.(job.result));
  useEffect(() => {
    if (ready) deliver();
  }, [ready]);

  const remove = () => void aiJobs.remove(id).catch(onError);
  const leave = useEffectEvent(() => {
    if (forgetOnLeaving && job && job.state !== 'pending') remove();
  });
  useEffect(() => () => leave(), []);

  return {
    job,
    start: (input: CaptureJob<Kind>['input']) =>
      aiJobs.start({ id, kind, input }).catch(onError),
    remove,
  };
}
