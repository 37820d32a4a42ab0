import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: ColorName;
  filled?: boolean;
}

const keepSize = { flexShrink: 0 };

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  glyph: Shape,
  size = 20,
  tone = 'body',
  filled,
}: Props) {
  const color = usePalette()[tone];
  return (
    <Shape
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      style={keepSize}
    />
  );
});
