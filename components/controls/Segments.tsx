import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

export interface OneOfProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. `label` is for screen readers. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OneOfProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[25px] bg-inset p-[3px]"
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'grow items-center justify-center rounded-[22px] px-3',
              chosen ? 'bg-strong' : 'bg-inset',
            )}
          >
            <Text variant="smallLabel" tone={chosen ? 'on-fill' : 'body'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
