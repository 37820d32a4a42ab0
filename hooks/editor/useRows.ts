import { useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import {
  blankRow,
  isBlank,
  type ListName,
  type Row,
} from '../../services/editor/rows';
import { newId } from '../../services/newId';
import type { RecipeForm } from './useRecipeForm';

/** A list's rows and what changes their order. `actions` keeps its identity, so rows can be memoised. */
export function useRows(form: RecipeForm, list: ListName) {
  const rows = useWatch({
    control: form.control,
    name: list,
    compute: ({ order, byId }) =>
      order.map(id => ({ id, isHeading: byId[id]?.isHeading ?? false })),
  });
  const [removed, setRemoved] = useState<{ index: number; row: Row } | null>(
    null,
  );

  // The form's own `setFocus` waits a tick, in which the keyboard would close.
  const inputs = useRef(new Map<string | undefined, TextInput | null>());
  const awaitsFocus = useRef<string>(undefined);

  const actions = useMemo(() => {
    const order = () => form.getValues(`${list}.order`);
    const rowAt = (index: number) =>
      form.getValues(list).byId[order()[index] ?? ''];
    const focusAt = (index: number) =>
      inputs.current.get(order()[index])?.focus();

    function splice(
      index: number,
      count: number,
      ids: string[],
      from = order(),
    ) {
      const next = [
        ...from.slice(0, index),
        ...ids,
        ...from.slice(index + count),
      ];
      form.setValue(`${list}.order`, next, { shouldDirty: true });
    }

    function insert(index: number, added: Row[]) {
      const ids = added.map(row => {
        const id = newId();
        form.setValue(`${list}.byId.${id}`, row);
        return id;
      });
      awaitsFocus.current = ids[ids.length - 1];
      splice(index, 0, ids);
    }

    function remove(id: string) {
      const index = order().indexOf(id);
      const row = rowAt(index);
      if (row && !isBlank(row)) setRemoved({ index, row });
      splice(index, 1, []);
    }

    return {
      insert,
      remove,
      order,
      setInput: (id: string, input: TextInput | null) =>
        void inputs.current.set(id, input),
      inputOf: (id: string) => inputs.current.get(id),

      /** A row says so once it is on screen. The last one added then takes the cursor. */
      drawn(id: string) {
        if (awaitsFocus.current !== id) return;
        awaitsFocus.current = undefined;
        inputs.current.get(id)?.focus();
      },

      /** A blank row that is there already serves as the new one. */
      addAfter(id: string, added: Row[]) {
        const index = order().indexOf(id) + 1;
        const next = rowAt(index);
        if (next && isBlank(next) && added.every(isBlank)) focusAt(index);
        else insert(index, added);
      },

      addLast(isHeading: boolean) {
        const index = order().length - 1;
        const last = rowAt(index);
        if (!last || !isBlank(last) || last.isHeading)
          insert(index + 1, [blankRow(isHeading)]);
        else if (isHeading) insert(index, [blankRow(true)]);
        else focusAt(index);
      },

      /** For the backspace key in an empty row. */
      backOutOf(id: string) {
        focusAt(order().indexOf(id) - 1);
        remove(id);
      },

      move: (id: string, by: number) => {
        const others = order().filter(other => other !== id);
        splice(order().indexOf(id) + by, 0, [id], others);
      },
    };
  }, [form, list]);

  function undoRemoval() {
    if (removed) actions.insert(removed.index, [removed.row]);
    setRemoved(null);
  }

  return { rows, actions, removed, undoRemoval };
}

export type RowActions = ReturnType<typeof useRows>['actions'];
