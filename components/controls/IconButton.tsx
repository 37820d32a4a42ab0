import { clsx } from 'clsx';
import type { ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { shadows } from '../../theme/shadows';
import { Icon, type Glyph } from '../base/Icon';
import { Touchable, type TouchableProps } from '../base/Touchable';

type Variant = 'plain' | 'inset' | 'raised' | 'accent';

const VARIANTS: Record<Variant, [string, ColorName, ViewStyle?]> = {
  plain: ['', 'strong'],
  inset: ['bg-inset', 'strong'],
  raised: ['bg-surface', 'strong', shadows.card],
  accent: ['bg-accent', 'on-fill', shadows.accent],
};

interface Props extends TouchableProps {
  icon: Glyph;
  label: string;
  variant?: Variant;
  tone?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  filled,
  className,
  ...rest
}: Props) {
  const [groundClass, usualTone, shadow] = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        groundClass,
        className,
      )}
      style={shadow}
      {...rest}
    >
      <Icon glyph={icon} size={22} tone={tone ?? usualTone} filled={filled} />
    </Touchable>
  );
}
