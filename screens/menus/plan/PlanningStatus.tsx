import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../../components/controls/Button';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useOnline } from '../../../hooks/sync/useOnline';
import { ofKind } from '../../../services/planning/tasks';
import { emptySlots } from '../../../shared/menus/meals';
import { FailedJob, PendingJob } from '../JobCards';
import type { PlanProps } from './PlanProps';
import { WritingRecipes } from './WritingRecipes';

/** How far the model has got: first with choosing meals, then with their recipes. */
export function PlanningStatus(props: PlanProps) {
  return (
    <>
      <ChoosingMeals {...props} />
      <FailedSwaps {...props} />
      <WritingRecipes {...props} />
    </>
  );
}

function ChoosingMeals({ menu, jobs }: PlanProps) {
  const online = useOnline();
  const edit = useMenuEditor(menu.id);
  const [pending] = ofKind(jobs.pending, 'plan');
  const [failed] = ofKind(jobs.failed, 'plan');

  if (failed) return <FailedJob title="Couldn’t plan the meals" job={failed} />;
  if (pending) return <PendingJob label="Choosing meals…" job={pending} />;
  if (!online || emptySlots(menu).length < 2) return null;
  return (
    <Button
      label="Fill the gaps with AI"
      variant="tinted"
      icon={Sparkles}
      onPress={() => edit(editor => editor.ask([{ kind: 'plan' }]))}
    />
  );
}

function FailedSwaps({ jobs }: PlanProps) {
  return ofKind(jobs.failed, 'swap').map(job => (
    <FailedJob key={job.id} title="Couldn’t find another dish" job={job} />
  ));
}
