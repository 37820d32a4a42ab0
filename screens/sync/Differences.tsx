import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../../components/base/Text';
import { RowsCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { versionDifferences } from '../../services/collection/versionDifferences';
import type { Draft } from '../../shared/schemas/recipe';

export function Differences({
  current,
  other,
}: {
  current: Draft;
  other: Draft;
}) {
  const differences = versionDifferences(current, other);
  if (differences.length === 0) {
    return <Text>The two versions now read the same.</Text>;
  }
  return (
    <Section title="What differs">
      <RowsCard>
        {differences.map(({ part, onlyInCurrent, onlyInOther }) => (
          <View key={part} className="gap-2 py-3.5">
            <Text variant="label">{part}</Text>
            <Lines label="In this version" lines={onlyInOther} stressed />
            <Lines label="In the current version" lines={onlyInCurrent} />
            {onlyInOther.length + onlyInCurrent.length === 0 && (
              <Text variant="small">Not the same in the two versions.</Text>
            )}
          </View>
        ))}
      </RowsCard>
    </Section>
  );
}

interface LinesProps {
  label: string;
  lines: string[];
  stressed?: boolean;
}

function Lines({ label, lines, stressed }: LinesProps) {
  if (lines.length === 0) return null;
  return (
    <View
      className={clsx(
        'gap-1 rounded-field p-3',
        stressed ? 'bg-warning-tint' : 'bg-inset',
      )}
    >
      <Text variant="overline" tone={stressed ? 'warning' : 'muted'}>
        {label}
      </Text>
      {lines.map(line => (
        <Text key={line}>{line}</Text>
      ))}
    </View>
  );
}
