import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

// A comma after a digit may be the one in "0,5 l".
const SEPARATOR = /[;\n，、]|(?<!\d),|,(?=\D)/;

/** The chips, and what is typed but not yet a chip. */
export interface ChipEntry {
  chips: string[];
  typed: string;
}

/** Every word of the entry once, so that a form loses none that was only typed. */
export function allChips({ chips, typed }: ChipEntry): string[] {
  const words = [
    ...chips,
    ...`${typed} `.split(SEPARATOR).map(word => word.trim()),
  ];
  const folded = words.map(word => word.toLowerCase());
  return words.filter(
    (word, at) => word && folded.indexOf(word.toLowerCase()) === at,
  );
}

interface Props extends FieldProps {
  placeholder?: string;
  value: ChipEntry;
  onChange: (entry: ChipEntry) => void;
}

export function ChipField({ value, onChange, ...field }: Props) {
  const { chips, typed } = value;
  const makeChips = () => onChange({ chips: allChips(value), typed: '' });
  const type = (text: string) => {
    const words = text.split(SEPARATOR);
    const ended = words.slice(0, -1).join(';');
    onChange({
      chips: allChips({ chips, typed: ended }),
      typed: words[words.length - 1]?.trimStart() ?? '',
    });
  };

  return (
    <View className="gap-1">
      <TextField
        {...field}
        value={typed}
        autoCapitalize="none"
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={type}
        onSubmitEditing={makeChips}
        trailing={
          <IconButton
            icon={Plus}
            label="Add to the list"
            tone="accent"
            disabled={typed.trim() === ''}
            onPress={makeChips}
          />
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {chips.map(chip => (
          <Chip
            key={chip}
            label={chip}
            aria-label={`Remove ${chip}`}
            trailingIcon={X}
            onPress={() =>
              onChange({ chips: chips.filter(kept => kept !== chip), typed })
            }
          />
        ))}
      </View>
    </View>
  );
}
