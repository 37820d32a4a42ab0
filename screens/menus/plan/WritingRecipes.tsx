import pluralize from 'pluralize';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Banner } from '../../../components/states/Banner';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useOnline } from '../../../hooks/sync/useOnline';
import { concerns, mealTask, ofKind } from '../../../services/planning/tasks';
import type { AiProgress } from '../../../shared/schemas/ai';
import { AiProgressView } from '../../capture/AiProgressView';
import { missingRecipes } from '../wording';
import type { PlanProps } from './PlanProps';

/** The progress of the recipes, or the way to get those that are missing. */
export function WritingRecipes({ menu, jobs }: PlanProps) {
  const online = useOnline();
  const edit = useMenuEditor(menu.id);
  const pending = ofKind(jobs.pending, 'recipe');
  const unwritten = menu.items.filter(({ recipe }) => !recipe);
  const total = menu.items.length;
  const written = total - unwritten.length;

  if (pending.length > 0) {
    const running = pending.find(job => job === jobs.running);
    const progress: AiProgress = {
      stage: 'queued',
      title: running && unwritten.find(item => concerns(running, item))?.title,
      fraction: (written + (running?.progress?.fraction ?? 0)) / total,
    };
    return (
      <Card>
        <AiProgressView
          label={`Writing recipe ${written + 1} of ${total}`}
          progress={online ? progress : null}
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
