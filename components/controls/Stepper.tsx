import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Text } from '../base/Text';
import { IconButton } from './IconButton';

interface Props {
  /** A plural, such as "Servings": the buttons read "Fewer servings" and "More servings". */
  label: string;
  hint?: string | null;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, min = 1, max, onChange }: Props) {
  const things = label.toLowerCase();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
      <View role="group" aria-label={label} className="flex-row items-center">
        <IconButton
          icon={Minus}
          label={`Fewer ${things}`}
          variant="inset"
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text
          variant="heading"
          aria-live="polite"
          className="min-w-touch px-1 text-center"
        >
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={`More ${things}`}
          variant="inset"
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
