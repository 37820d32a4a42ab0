import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/states/Banner';
import { useMenuEditor } from '../../../hooks/menus/useMenuEditor';
import { useOnline } from '../../../hooks/sync/useOnline';
import { BUDGET_NOT_MET } from '../../../services/planning/TaskRun';
import { ofKind } from '../../../services/planning/tasks';
import { AiProgressView } from '../../capture/AiProgressView';
import type { PlanProps } from './PlanProps';

export function RegenerateCheaper({ menu, jobs }: PlanProps) {
  const online = useOnline();
  const edit = useMenuEditor(menu.id);
  const [pending] = ofKind(jobs.pending, 'cheaper');
  const [failed] = ofKind(jobs.failed, 'cheaper');
  const isOutOfReach = failed?.errorCode === BUDGET_NOT_MET;

  if (pending) {
    return (
      <AiProgressView
        label="Finding cheaper meals…"
        progress={pending.progress}
        onCancel={() => edit(editor => editor.cancel([pending]))}
      />
    );
  }
  return (
    <>
      {failed && (
        <Banner
          hue={isOutOfReach ? 'warning' : 'danger'}
          title={
            isOutOfReach
              ? 'This budget can’t be met'
              : 'Couldn’t look for cheaper meals'
          }
          message={failed.error}
        />
      )}
      <Button
        label="Regenerate cheaper"
        variant="dark"
        icon={PiggyBank}
        disabled={!online}
        onPress={() => edit(editor => editor.ask([{ kind: 'cheaper' }]))}
      />
      {!online && (
        <Text variant="small" className="text-center">
          Needs connection
        </Text>
      )}
    </>
  );
}
