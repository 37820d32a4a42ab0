import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { Button } from '../../../components/controls/Button';
import { Section } from '../../../components/layout/Section';
import { Banner } from '../../../components/states/Banner';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';
import { useRows, type RowActions } from '../../../hooks/editor/useRows';
import type { ListName } from '../../../services/editor/rows';
import { EditorRow } from './EditorRow';
import { LIST_WORDS } from './listWords';
import { useGradually } from './useGradually';
import { useReordering } from './useReordering';

interface Props {
  form: RecipeForm;
  list: ListName;
}

/** Each row's place among the items, or among the headings, from 1. */
function numbersOf(rows: { id: string; isHeading: boolean }[]) {
  let [headings, items] = [0, 0];
  return rows.map(
    ({ id, isHeading }) => [id, isHeading ? ++headings : ++items] as const,
  );
}

/** The ingredients or the steps: lines to type or paste into, with headings between them. */
export function RowList({ form, list }: Props) {
  const { title } = LIST_WORDS[list];
  const { rows, actions, removed, undoRemoval } = useRows(form, list);
  const reordering = useReordering(actions);
  // A new row renumbers all below it, which can wait until it has the cursor.
  const settled = useDeferredValue(rows);
  const numbers = new Map([...numbersOf(rows), ...numbersOf(settled)]);

  const shown = useGradually(rows).map(({ id }, index) => (
    <EditorRow
      key={id}
      number={numbers.get(id) ?? 0}
      isFirst={index === 0}
      isLast={id === rows[rows.length - 1]?.id}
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
        <AddButtons list={list} actions={actions} />
      </View>
      <ListError form={form} list={list} />
    </Section>
  );
}

const AddButtons = memo(function AddButtons({
  list,
  actions,
}: {
  list: ListName;
  actions: RowActions;
}) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 px-3.5 py-0.5">
      <Button
        variant="link"
        icon={Plus}
        label={`Add ${LIST_WORDS[list].item.toLowerCase()}`}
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
  );
});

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
