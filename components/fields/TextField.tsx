import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Icon, type Glyph } from '../base/Icon';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: Glyph;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'border-accent' : 'border-control';

  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <View
        className={clsx(
          'flex-row items-center rounded-field border bg-surface',
          icon && 'pl-3.5',
          error ? 'border-danger' : restingBorder,
        )}
      >
        {icon && <Icon glyph={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // iOS misplaces a single line of input that has a line height.
          className={clsx(
            'min-h-12 min-w-0 flex-1 px-3 font-sans text-strong outline-none',
            input.multiline ? 'py-3 text-md' : 'py-2 text-[1rem]',
          )}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}
