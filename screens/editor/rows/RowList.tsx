import Plus from 'lucide-react-native/icons/plus';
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

/** The ingredients or the steps: lines to type or paste into, with headings between them. */
export function RowList({ form, list }: Props) {
  const { title, item } = LIST_WORDS[list];
  const { fields, actions, removed, undoRemoval } = useRows(form, list);
  const reordering = useReordering(actions.move);
  const headings = form.getValues(list).map(({ row }) => row.isHeading);

  const rows = fields.map(({ id }, index) => (
    <EditorRow
      key={id}
      isLast={index === fields.length - 1}
      number={
        headings
          .slice(0, index + 1)
          .filter(isHeading => isHeading === headings[index]).length
      }
      {...{ form, list, index, actions, reordering }}
    />
  ));
  if (removed)
    rows.splice(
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
        {rows}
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
  const error = useFormState({ control: form.control, name: list }).errors[
    list
  ];
  const message = error?.root?.message ?? error?.message;
  return message ? <Banner title={message} /> : null;
}
