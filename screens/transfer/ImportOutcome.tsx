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
  const { skipped, withoutPhoto } = report;
  const imported = counted(report, 'imported');
  const duplicates = counted(report, 'duplicates');
  const foundAny = imported.total + duplicates.total > 0;
  return (
    <>
      <EmptyState
        icon={foundAny ? CircleCheck : CircleAlert}
        hue={foundAny ? 'success' : 'warning'}
        title={
          imported.total > 0 ? `${imported.words} imported` : 'No new recipes'
        }
        message={summaryOf(imported, duplicates)}
      />
      <Remarks title={`${skipped.length} not imported`} remarks={skipped} />
      <Remarks
        title={`${withoutPhoto.length} imported without a photo`}
        remarks={withoutPhoto}
      />
    </>
  );
}

/** Such as "12 recipes and 1 menu". */
function counted(report: ImportReport, outcome: 'imported' | 'duplicates') {
  const [recipes, menus] = [report[outcome], report.menus?.[outcome] ?? 0];
  const parts = [
    recipes > 0 && pluralize('recipe', recipes, true),
    menus > 0 && pluralize('menu', menus, true),
  ];
  return { total: recipes + menus, words: joinPresent(parts, ' and ') };
}

type Counted = ReturnType<typeof counted>;

function summaryOf(imported: Counted, duplicates: Counted) {
  const sentences = [
    imported.total > 0 && 'Everything is private until you share it.',
    duplicates.total > 0 &&
      `${duplicates.words} ${duplicates.total === 1 ? 'was' : 'were'} in your collection already.`,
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
