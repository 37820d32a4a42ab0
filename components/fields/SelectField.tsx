import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Button } from '../controls/Button';
import type { OneOfProps } from '../controls/Segments';
import { Sheet } from '../overlays/Sheet';
import { Field, type FieldProps } from './Field';

// TalkBack skips a view whose opacity is 0.
const unseenOverlay = [
  StyleSheet.absoluteFill,
  { opacity: Platform.OS === 'android' ? 0.01 : 0 },
];

/** One of many options, chosen with the platform's picker. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & OneOfProps<Value>) {
  const palette = usePalette();
  const [wheelOpen, setWheelOpen] = useState(false);
  // iOS draws its picker as a wheel, which needs a sheet; elsewhere it opens its own list.
  const isWheel = Platform.OS === 'ios';
  const chosen = options.find(option => option.value === value)?.label ?? value;

  const face = (
    <View
      aria-hidden
      className="min-h-[50px] flex-row items-center gap-1 rounded-field border border-control bg-surface px-3"
    >
      <Text tone="strong" numberOfLines={1} className="flex-1">
        {chosen}
      </Text>
      <Icon glyph={ChevronDown} size={18} tone="muted" />
    </View>
  );
  const picker = (
    <Picker
      // On Android the library drops `aria-label`.
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={next => onChange(next)}
      style={isWheel ? undefined : unseenOverlay}
      itemStyle={{ color: palette.strong }}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field {...field}>
      {isWheel ? (
        <View>
          <Touchable
            aria-label={`${field.label}: ${chosen}`}
            onPress={() => setWheelOpen(true)}
          >
            {face}
          </Touchable>
          <Sheet
            title={field.label}
            visible={wheelOpen}
            onClose={() => setWheelOpen(false)}
          >
            {picker}
            <Button label="Done" onPress={() => setWheelOpen(false)} />
          </Sheet>
        </View>
      ) : (
        <View>
          {face}
          {picker}
        </View>
      )}
    </Field>
  );
}
