import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';
import { textClass, type Tone } from '../../theme/classes';
import { LARGE_TYPE_GROWTH } from '../../theme/measures';

const VARIANTS = {
  hero: ['font-display text-4xl tracking-[-0.5px]', 'strong'],
  title: ['font-display text-3xl tracking-[-0.4px]', 'strong'],
  headline: ['font-serif text-xl', 'strong'],
  heading: ['font-serif text-lg', 'strong'],
  barTitle: ['font-serif text-bar', 'strong'],
  barSubtitle: ['font-sans text-bar-sm', 'muted'],
  cardTitle: ['font-serif text-md', 'strong'],
  reading: ['font-sans text-2xl', 'strong'],
  action: ['font-action text-base', 'strong'],
  // The face's own space is so narrow that "1 l" would read as "11".
  amount: ['font-action text-base tracking-[0.8px]', 'accent'],
  label: ['font-label text-base', 'strong'],
  body: ['font-sans text-base', 'body'],
  smallLabel: ['font-label text-sm', 'body'],
  small: ['font-sans text-sm', 'muted'],
  caption: ['font-label text-xs', 'muted'],
  overline: ['font-action text-xs uppercase tracking-[0.8px]', 'muted'],
} satisfies Record<string, [string, Tone]>;

const LARGE = new Set([
  'hero',
  'title',
  'headline',
  'barTitle',
  'barSubtitle',
  'reading',
]);

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, className, ...rest }: Props) {
  const [typeClass, usualTone] = VARIANTS[variant];
  return (
    <NativeText
      className={clsx(
        'max-w-full',
        typeClass,
        textClass[tone ?? usualTone],
        className,
      )}
      maxFontSizeMultiplier={LARGE.has(variant) ? LARGE_TYPE_GROWTH : undefined}
      {...rest}
    />
  );
}
