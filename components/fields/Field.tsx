import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../base/Text';

export interface FieldProps {
  label: string;
  /** Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && <Text variant="smallLabel">{label}</Text>}
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="smallLabel"
          tone="danger"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}
