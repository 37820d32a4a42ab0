import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Section } from '../../../components/layout/Section';
import { Banner } from '../../../components/states/Banner';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';
import { useRows } from '../../../hooks/editor/useRows';
import type { ListName } from '../../../services/editor/rows';
import { EditorRow } from './EditorRow';
import { LIST_WORDS } from './listWords';
import { useReordering } from './useReordering';

interface Props {
  form: RecipeForm;
  list: ListName;
}

/** A row's place among the items, or among the headings, from 1. It is 0 if the row isn't there. */
function numberOf(id: string, rows: { id: string; isHeading: boolean }[]) {
  const kind = rows.find(row => row.id === id)?.isHeading;
  return (
    rows.filter(row => row.isHeading === kind).findIndex(row => row.id === id) +
    1
  );
}

/** The ingredients or the steps: lines to type or paste into, with headings between them. */
export function RowList({ form, list }: Props) {
  const { title, item } = LIST_WORDS[list];
  const { rows, actions, removed, undoRemoval } = useRows(form, list);
  const reordering = useReordering(actions);
  // A new row renumbers all below it, which can wait until it has the cursor.
  const settled = useDeferredValue(rows);

  const shown = rows.map(({ id }, index) => (
    <EditorRow
      key={id}
      number={numberOf(id, settled) || numberOf(id, rows)}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      {...{ form, list, id, actions, reordering }}
    />
  ));
  if (removed)
    shown.splice(
      removed.index,
      0,
      <RemovedRow key="removed" text={removed.row.text} onUndo={undoRemoval} />,
    );

  return (
    <Section title={title}>
      <View
        role="group"
        aria-label={title}
        className="overflow-hidden rounded-card border border-control bg-surface"
      >
        {shown}
        <View className="flex-row flex-wrap justify-between gap-x-4 px-3.5 py-0.5">
          <Button
            variant="link"
            icon={Plus}
            label={`Add ${item.toLowerCase()}`}
            onPress={() => actions.addLast(false)}
          />
          <Button
            variant="link"
            icon={Plus}
            label="Section"
            aria-label="Add section"
            onPress={() => actions.addLast(true)}
          />
        </View>
      </View>
      <ListError form={form} list={list} />
    </Section>
  );
}

function RemovedRow({ text, onUndo }: { text: string; onUndo: () => void }) {
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 border-b border-separator bg-inset px-3.5"
    >
      <Text variant="small" numberOfLines={1} className="flex-1">
        Removed “{text}”
      </Text>
      <Button variant="link" label="Undo" onPress={onUndo} />
    </View>
  );
}

function ListError({ form, list }: Props) {
  const { errors } = useFormState({ control: form.control, name: list });
  const message = errors[list]?.root?.message ?? errors[list]?.message;
  return message ? <Banner title={message} /> : null;
}
