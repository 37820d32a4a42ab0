import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

interface Props {
  tone?: ColorName;
  size?: 'small' | 'large';
}

/** Decoration only: the words beside it say what is happening. */
export function Spinner({ tone = 'accent', size }: Props) {
  return (
    <ActivityIndicator aria-hidden size={size} color={usePalette()[tone]} />
  );
}
