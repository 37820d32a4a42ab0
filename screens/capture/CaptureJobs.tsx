import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { View } from 'react-native';
import { RowsCard } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/LinkRow';
import { ProgressBar } from '../../components/states/ProgressBar';
import { useAiJobs } from '../../hooks/capture/useAiJobs';
import { useOnline } from '../../hooks/sync/useOnline';
import { useStack } from '../../navigation/types';
import type { CaptureJob } from '../../services/ai/captureRunners';

const KINDS = {
  scan: { icon: Camera, name: 'Scanned note', route: 'ScanNote' },
  link: { icon: Link, name: 'Recipe from a link', route: 'FromLink' },
  fridge: {
    icon: Refrigerator,
    name: 'Recipe from your fridge',
    route: 'Fridge',
  },
} as const;

/** For the Recipes tab: captures that went on after the cook left their screen. */
export function CaptureJobs() {
  const jobs = useAiJobs('scan', 'link', 'fridge');
  if (jobs.length === 0) return null;
  return (
    <RowsCard>
      {jobs.map(job => (
        <JobRow key={job.id} job={job} />
      ))}
    </RowsCard>
  );
}

function JobRow({ job }: { job: CaptureJob<keyof typeof KINDS> }) {
  const stack = useStack();
  const online = useOnline();
  const { icon, name, route } = KINDS[job.kind];
  const status = {
    pending: online ? 'In progress' : 'Waiting for a connection',
    done: 'Ready for you to check',
    failed: 'That didn’t work. Tap to see why.',
  }[job.state];

  return (
    <>
      <LinkRow
        icon={icon}
        title={job.result?.draft?.title || (job.progress?.title ?? name)}
        detail={status}
        onPress={() =>
          route === 'Fridge'
            ? stack.navigate(route)
            : stack.navigate(route, { jobId: job.id })
        }
      />
      {job.progress && (
        <View className="pb-4">
          <ProgressBar label={name} fraction={job.progress.fraction} />
        </View>
      )}
    </>
  );
}
