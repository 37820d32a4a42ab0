import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { Button } from '../../../components/controls/Button';
import { useAccount } from '../../../contexts/AccountContext';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useMenuJobs } from '../../../hooks/menus/useMenuJobs';
import {
  mealTask,
  ofKind,
  type MenuJob,
} from '../../../services/planning/tasks';
import type { MenuItem } from '../../../shared/schemas/menu';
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

interface Props {
  menuId: string;
  item: MenuItem | undefined;
  jobs: MenuJob[];
}

/** The model's work on one meal. Its recipe goes to the head of the line. */
export function MealJobs({ menuId, item, jobs }: Props) {
  const { planner } = useAccount();
  const edit = useMenuEditor(menuId);
  const { pending, failed } = useMenuJobs(jobs);

  const recipeJobId = ofKind(jobs, 'recipe')[0]?.id;
  useEffect(() => {
    if (recipeJobId) planner.hurry(recipeJobId);
  }, [planner, recipeJobId]);

  for (const { kind, doing, failure } of WORDS) {
    const [job] = ofKind([...pending, ...failed], kind);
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
