import { useMemo, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { TextInput } from 'react-native';
import {
  blankRow,
  isBlank,
  withText,
  type ListName,
  type Row,
} from '../../services/editor/rows';
import type { RecipeForm } from './useRecipeForm';

/** A list's rows and what changes their order. `actions` keeps its identity, so rows can be memoised. */
export function useRows(form: RecipeForm, list: ListName) {
  const { fields, insert, move, remove, update } = useFieldArray({
    control: form.control,
    name: list,
  });
  const [removed, setRemoved] = useState<{ index: number; row: Row } | null>(
    null,
  );

  const inputs = useRef<(TextInput | null)[]>([]);

  const actions = useMemo(() => {
    const rows = () => form.getValues(list).map(({ row }) => row);
    // The form's own `setFocus` waits a tick, in which the keyboard would close.
    const focus = (index: number) => inputs.current[index]?.focus();
    const add = (index: number, added: Row[]) =>
      insert(
        index,
        added.map(row => ({ row })),
        { focusName: `${list}.${index + added.length - 1}.row` },
      );

    return {
      focus,
      add,
      move,

      setInput(index: number, input: TextInput | null) {
        inputs.current[index] = input;
      },

      /** Adds a row at the end, or goes to a blank one that is there already. */
      addLast(isHeading: boolean) {
        const index = rows().length - 1;
        const last = rows()[index];
        if (!last || !isBlank(last) || last.isHeading)
          add(index + 1, [blankRow(isHeading)]);
        else if (isHeading) add(index, [blankRow(true)]);
        else focus(index);
      },

      setHeading(index: number, row: Row, isHeading: boolean) {
        update(index, { row: withText(list, { ...row, isHeading }, row.text) });
      },

      remove(index: number) {
        const row = rows()[index];
        if (row && !isBlank(row)) setRemoved({ index, row });
        remove(index);
      },
    };
  }, [form, list, insert, move, remove, update]);

  function undoRemoval() {
    if (removed)
      insert(
        Math.min(removed.index, fields.length),
        { row: removed.row },
        { shouldFocus: false },
      );
    setRemoved(null);
  }

  return { fields, actions, removed, undoRemoval };
}

export type RowActions = ReturnType<typeof useRows>['actions'];
