import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface Props {
  checked: boolean;
  onChange: (checked: boolean) => void;
  className?: string;
  children: ReactNode;
}

export function CheckRow({ checked, onChange, className, children }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={clsx('flex-row items-center gap-3 py-2.5', className)}
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-lg border-2',
          checked ? 'border-success bg-success' : 'border-control',
        )}
      >
        {checked && <Icon glyph={Check} size={16} tone="on-fill" />}
      </View>
      <View className="flex-1">{children}</View>
    </Touchable>
  );
}
