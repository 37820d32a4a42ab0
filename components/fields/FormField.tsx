import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field bound to a form. Typing re-renders this field alone. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  onBlur,
  ...rest
}: Props<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={event => {
        markTouched();
        onBlur?.(event);
      }}
      {...rest}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide what you type' : 'Show what you type'}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
