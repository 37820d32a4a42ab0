import { useAccount } from '../../contexts/AccountContext';
import type { CaptureJob, CaptureKind } from '../../services/ai/captureRunners';
import { useWatched } from '../useWatched';

export function useAiJobs<Kind extends CaptureKind>(...kinds: Kind[]) {
  const jobs = useWatched(useAccount().aiJobs.all);
  return jobs.filter(job =>
    kinds.includes(job.kind as Kind),
  ) as CaptureJob<Kind>[];
}
