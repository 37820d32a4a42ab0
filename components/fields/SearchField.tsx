import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useLargeText } from '../../theme/useLargeText';
import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: Props) {
  const isTextLarge = useLargeText();
  return (
    <TextField
      {...{ label, value, onChangeText }}
      placeholder={isTextLarge ? 'Search' : placeholder}
      role="searchbox"
      hideLabel
      icon={Search}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            tone="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
