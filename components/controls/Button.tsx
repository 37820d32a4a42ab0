import { clsx } from 'clsx';
import type { Tone } from '../../theme/classes';
import { Icon, type Glyph } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { Spinner } from '../states/Spinner';

const VARIANTS = {
  primary: ['bg-accent px-5', 'on-fill'],
  dark: ['bg-strong px-5', 'on-fill'],
  danger: ['bg-danger px-5', 'on-fill'],
  tinted: ['bg-accent-tint px-5', 'accent'],
  outline: ['border border-control px-5', 'strong'],
  dangerOutline: ['border border-danger px-5', 'danger'],
  link: ['', 'accent'],
} satisfies Record<string, [string, Tone]>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  compact?: boolean;
  busy?: boolean;
  busyLabel?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  busyLabel = label,
  disabled,
  className,
  ...rest
}: ButtonProps) {
  const [shapeClass, tone] = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-[26px]',
        compact || variant === 'link' ? 'py-2' : 'py-3.5',
        shapeClass,
        className,
      )}
      {...rest}
    >
      {busy && <Spinner tone={tone} />}
      {icon && !busy && <Icon glyph={icon} size={18} tone={tone} />}
      <Text variant="action" tone={tone} className="shrink text-center">
        {busy ? busyLabel : label}
      </Text>
    </Touchable>
  );
}
