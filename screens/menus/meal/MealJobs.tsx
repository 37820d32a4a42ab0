import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { Button } from '../../../components/controls/Button';
import { useAccount } from '../../../contexts/AccountContext';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useMenuJobs } from '../../../hooks/menus/useMenuJobs';
import { concerns, mealTask, ofKind } from '../../../services/planning/tasks';
import { itemAt, type Slot } from '../../../shared/menus/slots';
import type { Menu } from '../../../shared/schemas/menu';
import { FailedJob, PendingJob } from '../JobCards';

const WORDS = [
  {
    kind: 'swap',
    doing: 'Finding another dish…',
    failure: 'Couldn’t find another dish',
  },
  {
    kind: 'recipe',
    doing: 'Writing the recipe…',
    failure: 'Couldn’t write the recipe',
  },
  {
    kind: 'price',
    doing: 'Estimating the cost…',
    failure: 'Couldn’t estimate the cost',
  },
] as const;

/** The model's work on one meal. Its recipe goes to the head of the line. */
export function MealJobs({ menu, slot }: { menu: Menu; slot: Slot }) {
  const { planner } = useAccount();
  const edit = useMenuEditor(menu.id);
  const { pending, failed } = useMenuJobs(menu);
  const jobs = [...pending, ...failed].filter(job => concerns(job, slot));
  const item = itemAt(menu.items, slot);

  const recipeJobId = ofKind(jobs, 'recipe')[0]?.id;
  useEffect(() => {
    if (recipeJobId) planner.hurry(recipeJobId);
  }, [planner, recipeJobId]);

  for (const { kind, doing, failure } of WORDS) {
    const [job] = ofKind(jobs, kind);
    if (job?.state === 'failed') return <FailedJob title={failure} job={job} />;
    if (job) return <PendingJob label={doing} job={job} />;
  }
  if (!item || item.recipe) return null;
  return (
    <Button
      label="Write this recipe"
      variant="tinted"
      icon={Sparkles}
      onPress={() => edit(editor => editor.ask([mealTask('recipe', item)]))}
    />
  );
}
