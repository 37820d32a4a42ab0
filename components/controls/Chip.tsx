import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, type Glyph } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
}

export function Chip({ label, selected, icon, trailingIcon, ...rest }: Props) {
  const tone = selected ? 'on-fill' : 'body';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className="max-w-full justify-center py-1"
      {...rest}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5 py-2',
          selected ? 'border-strong bg-strong' : 'border-separator bg-surface',
        )}
      >
        {icon && <Icon glyph={icon} size={15} tone={tone} />}
        <Text variant="smallLabel" tone={tone} className="min-w-0 shrink">
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}
