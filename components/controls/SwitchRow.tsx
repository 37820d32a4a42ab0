import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, which the platform's small switch is not. */
export function SwitchRow({ label, hint, value, disabled, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full px-1',
          value ? 'items-end bg-accent' : 'items-start bg-control',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-on-fill" />
      </View>
    </Touchable>
  );
}
