import { clsx } from 'clsx';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useCallback, useLayoutEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text } from '../../../components/base/Text';
import { IconButton } from '../../../components/controls/IconButton';
import type { RecipeForm } from '../../../hooks/editor/useRecipeForm';
import type { RowActions } from '../../../hooks/editor/useRows';
import { lineOf } from '../../../services/editor/ingredientParts';
import {
  editRow,
  withText,
  type ListName,
} from '../../../services/editor/rows';
import { usePalette } from '../../../theme/usePalette';
import { DragHandle } from './DragHandle';
import { IngredientFields } from './IngredientFields';
import { LIST_WORDS } from './listWords';
import { ParsedLine } from './ParsedLine';
import { RowFrame } from './RowFrame';
import { RowTools } from './RowTools';
import { useDraggableRow, type Reordering } from './useReordering';

interface Props {
  form: RecipeForm;
  list: ListName;
  id: string;
  isFirst: boolean;
  isLast: boolean;
  number: number;
  actions: RowActions;
  reordering: Reordering;
}

export const EditorRow = memo(function EditorRow({
  form,
  list,
  id,
  isFirst,
  isLast,
  number,
  actions,
  reordering,
}: Props) {
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const { gesture, style, onLayout } = useDraggableRow(reordering, id);
  const {
    field: { ref, value: row, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: `${list}.byId.${id}` });

  const setInput = useCallback(
    (input: TextInput | null) => {
      ref(input);
      actions.setInput(id, input);
    },
    [actions, id, ref],
  );
  useLayoutEffect(() => actions.drawn(id), [actions, id]);

  function type(text: string) {
    const [changed, ...added] = editRow(list, row, text);
    if (changed !== row) onChange(changed);
    if (added.length > 0) actions.addAfter(id, added);
  }

  function removeIfEmpty(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key !== 'Backspace' || row.text || isFirst) return;
    event.preventDefault();
    actions.backOutOf(id);
  }

  const isIngredient = list === 'ingredients' && !row.isHeading;
  const showsFields = isOpen && isIngredient;
  const { item, firstPlaceholder } = LIST_WORDS[list];
  const label = row.isHeading ? `Section ${number}` : `${item} ${number}`;
  const placeholder =
    number === 1 ? firstPlaceholder : `Next ${item.toLowerCase()}`;

  return (
    <Animated.View style={style} onLayout={onLayout}>
      <RowFrame isOpen={isOpen}>
        <View className="flex-row items-start">
          <DragHandle
            gesture={gesture}
            stepNumber={list === 'steps' && !row.isHeading ? number : null}
          />
          <View className="flex-1">
            <TextInput
              ref={setInput}
              multiline
              scrollEnabled={false}
              aria-label={label}
              placeholder={row.isHeading ? 'Section name' : placeholder}
              placeholderTextColor={palette.muted}
              cursorColor={palette.accent}
              autoCapitalize={isIngredient ? 'none' : 'sentences'}
              textAlignVertical="top"
              className={clsx(
                'min-h-12 px-0 py-[13px] text-md outline-none',
                row.isHeading
                  ? 'font-serif text-accent'
                  : 'font-sans text-strong',
              )}
              value={row.text}
              onChangeText={type}
              onKeyPress={removeIfEmpty}
            />
            {row.parts && !isOpen && <ParsedLine parts={row.parts} />}
            {error && !showsFields && (
              <Text
                role="alert"
                variant="smallLabel"
                tone="danger"
                className="pb-2.5"
              >
                {error.message}
              </Text>
            )}
          </View>
          <IconButton
            icon={isOpen ? ChevronUp : Ellipsis}
            label={`Options for ${label.toLowerCase()}`}
            aria-expanded={isOpen}
            tone="muted"
            className="mt-0.5"
            onPress={() => setOpen(!isOpen)}
          />
        </View>
        {isOpen && (
          <View className="gap-3 px-3.5 pb-3.5">
            {showsFields && (
              <IngredientFields
                showsFaults={error !== undefined}
                parts={row.parts}
                onChange={parts =>
                  onChange({ ...row, parts, text: lineOf(parts) })
                }
              />
            )}
            <RowTools
              {...{ id, isFirst, isLast, actions }}
              isHeading={row.isHeading}
              onToggleHeading={() =>
                onChange(
                  withText(
                    list,
                    { ...row, isHeading: !row.isHeading },
                    row.text,
                  ),
                )
              }
            />
          </View>
        )}
      </RowFrame>
    </Animated.View>
  );
});
