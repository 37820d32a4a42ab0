import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../components/controls/Button';
import { BackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DiscardGuard } from '../../components/overlays/DiscardGuard';
import { Banner } from '../../components/states/Banner';
import { useOnline } from '../../hooks/sync/useOnline';
import { useImport } from '../../hooks/transfer/useImport';
import { useStack } from '../../navigation/types';
import { hasCode } from '../../services/AppError';
import { ImportIntro } from './ImportIntro';
import { ImportOutcome } from './ImportOutcome';
import { RunningImport } from './RunningImport';
import { TransferProblem } from './TransferProblem';

const HOW_TO_RESUME =
  'Recipes that have arrived stay. Choose the same file again to get the rest.';

export function ImportScreen() {
  const stack = useStack();
  const online = useOnline();
  const {
    mutate: start,
    cancel,
    running,
    data: report,
    error,
    isPending,
  } = useImport();
  const wasCutOff = hasCode(error, 'cancelled') || hasCode(error, 'offline');

  const footer = running ? (
    <Button
      label="Cancel"
      variant="outline"
      disabled={running.stage === 'syncing'}
      onPress={cancel}
    />
  ) : (
    <>
      {report && (
        <Button
          label="Show my recipes"
          onPress={() => stack.popTo('Tabs', { screen: 'Recipes' })}
        />
      )}
      <Button
        label={report ? 'Import another file' : 'Choose a file'}
        variant={report ? 'outline' : 'primary'}
        icon={FolderOpen}
        disabled={!online}
        busy={isPending}
        onPress={() => start()}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title="Import" />} footer={footer}>
      <ScrollBody tabIndex={0}>
        {!running && !report && (
          <>
            <TransferProblem title="Couldn’t import this file" error={error} />
            {wasCutOff && (
              <Banner
                hue="info"
                title="Import stopped"
                message={HOW_TO_RESUME}
              />
            )}
            <ImportIntro />
          </>
        )}
        {running && <RunningImport {...running} />}
        {report && <ImportOutcome report={report} />}
      </ScrollBody>
      <DiscardGuard
        active={running !== null && running.stage !== 'syncing'}
        title="Stop the import?"
        message={HOW_TO_RESUME}
        confirmLabel="Stop import"
        cancelLabel="Keep going"
      />
    </Screen>
  );
}
