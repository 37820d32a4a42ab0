import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Banner } from '../../components/states/Banner';
import { useMenuEditor } from '../../hooks/menus/useMenuEditor';
import type { MenuJob } from '../../services/planning/tasks';
import { AiProgressView } from '../capture/AiProgressView';

export function PendingJob({ label, job }: { label: string; job: MenuJob }) {
  const edit = useMenuEditor(job.input.menuId);
  return (
    <Card>
      <AiProgressView
        label={label}
        progress={job.progress}
        onCancel={() => edit(editor => editor.cancel([job]))}
      />
    </Card>
  );
}

export function FailedJob({ title, job }: { title: string; job: MenuJob }) {
  const edit = useMenuEditor(job.input.menuId);
  return (
    <Banner
      hue={job.errorCode === 'no_model' ? 'info' : 'danger'}
      title={title}
      message={job.error}
    >
      <Button
        label="Try again"
        variant="link"
        onPress={() => edit(editor => editor.ask([job.input]))}
      />
      <Button
        label="Dismiss"
        variant="link"
        onPress={() => edit(editor => editor.cancel([job]))}
      />
    </Banner>
  );
}
