import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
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

  if (running) {
    const canStop = running.stage !== 'syncing';
    return (
      <Frame
        key="running"
        footer={
          <Button
            label="Cancel"
            variant="outline"
            disabled={!canStop}
            onPress={cancel}
          />
        }
      >
        <RunningImport {...running} />
        <DiscardGuard
          active={canStop}
          title="Stop the import?"
          message={HOW_TO_RESUME}
          confirmLabel="Stop import"
          cancelLabel="Keep going"
        />
      </Frame>
    );
  }

  const choosing = {
    icon: FolderOpen,
    disabled: !online,
    busy: isPending,
    onPress: () => start(),
  };
  if (report) {
    return (
      <Frame
        key="report"
        footer={
          <Button
            label="Show my recipes"
            onPress={() => stack.popTo('Tabs', { screen: 'Recipes' })}
          />
        }
      >
        <ImportOutcome report={report} />
        <Button label="Import another file" variant="outline" {...choosing} />
      </Frame>
    );
  }

  return (
    <Frame
      key={error?.message}
      footer={<Button label="Choose a file" {...choosing} />}
    >
      <TransferProblem title="Couldn’t import this file" error={error} />
      {wasCutOff && (
        <Banner hue="info" title="Import stopped" message={HOW_TO_RESUME} />
      )}
      <ImportIntro />
    </Frame>
  );
}

/** Each state has a key of its own, so that it opens scrolled to its top. */
function Frame({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}) {
  return (
    <Screen header={<BackHeader title="Import" />} footer={footer}>
      <ScrollBody tabIndex={0}>{children}</ScrollBody>
    </Screen>
  );
}
