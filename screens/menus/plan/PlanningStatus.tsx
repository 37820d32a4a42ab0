import Sparkles from 'lucide-react-native/icons/sparkles';
import pluralize from 'pluralize';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Banner } from '../../../components/states/Banner';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useOnline } from '../../../hooks/sync/useOnline';
import { concerns, mealTask, ofKind } from '../../../services/planning/tasks';
import { emptySlots } from '../../../shared/menus/meals';
import { AiProgressView } from '../../capture/AiProgressView';
import { FailedJob, PendingJob } from '../JobCards';
import { missingRecipes } from '../wording';
import type { PlanProps } from './PlanProps';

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

function WritingRecipes({ menu, jobs }: PlanProps) {
  const edit = useMenuEditor(menu.id);
  const pending = ofKind(jobs.pending, 'recipe');
  const unwritten = menu.items.filter(({ recipe }) => !recipe);
  const total = menu.items.length;
  const written = total - unwritten.length;

  if (pending.length > 0) {
    const job = pending.find(job => job === jobs.running);
    const title = menu.items.find(item => job && concerns(job, item))?.title;
    const { stage = 'reading', fraction = 0 } = job?.progress ?? {};
    return (
      <Card>
        <AiProgressView
          label={`Writing recipe ${written + 1} of ${total}`}
          progress={
            jobs.running && {
              stage,
              title,
              fraction: (written + fraction) / total,
            }
          }
          onCancel={() => edit(editor => editor.cancel(pending))}
        />
      </Card>
    );
  }
  if (unwritten.length === 0) return null;
  return (
    <Banner
      hue="warning"
      title={missingRecipes(unwritten.length)}
      message={
        ofKind(jobs.failed, 'recipe')[0]?.error ??
        'The shopping list is built from the recipes.'
      }
    >
      <Button
        label={`Write the ${pluralize('recipe', unwritten.length)}`}
        variant="link"
        onPress={() =>
          edit(editor =>
            editor.ask(unwritten.map(item => mealTask('recipe', item))),
          )
        }
      />
    </Banner>
  );
}
