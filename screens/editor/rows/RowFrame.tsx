import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  isOpen: boolean;
  children: ReactNode;
}

/** Tints the row in use. Apart from the row, so that moving the cursor redraws nothing else. */
export function RowFrame({ isOpen, children }: Props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      className={clsx(
        'border-b border-separator',
        isFocused || isOpen ? 'bg-canvas' : 'bg-surface',
      )}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
    >
      {children}
    </View>
  );
}
