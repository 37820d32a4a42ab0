import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { RowsCard } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/states/EmptyState';
import type { ImportRemark, ImportReport } from '../../shared/schemas/transfer';
import { joinPresent } from '../../shared/text/cleanText';
import { NamedRow } from './NamedRow';

const ROWS_AT_A_TIME = 30;

export function ImportOutcome({ report }: { report: ImportReport }) {
  const { imported, duplicates, skipped, withoutPhoto } = report;
  const foundAny = imported + duplicates > 0;
  return (
    <>
      <EmptyState
        icon={foundAny ? CircleCheck : CircleAlert}
        hue={foundAny ? 'success' : 'warning'}
        title={
          imported > 0
            ? `${pluralize('recipe', imported, true)} imported`
            : 'No new recipes'
        }
        message={summaryOf(report)}
      />
      <Remarks title={`${skipped.length} not imported`} remarks={skipped} />
      <Remarks
        title={`${withoutPhoto.length} imported without a photo`}
        remarks={withoutPhoto}
      />
    </>
  );
}

function summaryOf({ imported, duplicates }: ImportReport) {
  const sentences = [
    imported > 0 && 'Everything is private until you share it.',
    duplicates > 0 &&
      `${pluralize('recipe', duplicates, true)} ${duplicates === 1 ? 'was' : 'were'} in your collection already.`,
  ];
  return (
    joinPresent(sentences, ' ') ||
    'Nothing in this file could be read. Try exporting it again.'
  );
}

function Remarks({
  title,
  remarks,
}: {
  title: string;
  remarks: ImportRemark[];
}) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (remarks.length === 0) return null;
  return (
    <Section title={title}>
      <RowsCard>
        {remarks.slice(0, shown).map(({ name, reason }, index) => (
          <NamedRow key={index} name={name} detail={reason} />
        ))}
      </RowsCard>
      {remarks.length > shown && (
        <Button
          label="Show more"
          variant="link"
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
