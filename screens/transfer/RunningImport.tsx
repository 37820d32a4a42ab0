import FileDown from 'lucide-react-native/icons/file-down';
import pluralize from 'pluralize';
import { Text } from '../../components/base/Text';
import { EmptyState } from '../../components/states/EmptyState';
import { ProgressBar } from '../../components/states/ProgressBar';
import { useKeepAwake } from '../../hooks/cook/useKeepAwake';
import type { ImportStatus } from '../../hooks/transfer/useImport';

const TITLES: Record<ImportStatus['stage'], string> = {
  sending: 'Sending the file…',
  reading: 'Reading your recipes…',
  syncing: 'Bringing them to this phone…',
};

export function RunningImport({
  fileName,
  stage,
  fraction,
  read,
}: ImportStatus) {
  // A locked phone drops the connection, which stops the import.
  useKeepAwake();
  return (
    <EmptyState icon={FileDown} title={TITLES[stage]} message={fileName}>
      <ProgressBar label={TITLES[stage]} fraction={fraction} />
      <Text variant="small" className="pt-1 text-center">
        {stage === 'reading' &&
          read > 0 &&
          `${pluralize('recipe', read, true)} so far. `}
        Keep Ladlebook open.
      </Text>
    </EmptyState>
  );
}
