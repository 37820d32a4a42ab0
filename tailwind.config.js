const defaults = require('tailwindcss/defaultTheme');
const {
  GUTTER,
  LARGE_TYPE_GROWTH,
  PAGE_WIDTH,
  TOUCH_TARGET,
} = require('./theme/measures');
const { palettes } = require('./theme/palette');

const mapEntries = (object, change) =>
  Object.fromEntries(Object.entries(object).map(change));

const variables = palette =>
  mapEntries(palette, ([name, color]) => [`--${name}`, color]);

// Only type is in rem, so the preview enlarges text as a phone does: without the layout.
const inPixels = scale =>
  mapEntries(scale, ([name, size]) => [
    name,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]);
const type = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];
// A phone caps large type through `maxFontSizeMultiplier`, which a browser ignores.
const largeType = (...sizes) =>
  process.env.NATIVEWIND_OS
    ? type(...sizes)
    : sizes.map(size => `min(${size / 16}rem, ${size * LARGE_TYPE_GROWTH}px)`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: [
      './App.tsx',
      './{components,navigation,screens,theme}/**/*.{ts,tsx}',
    ],
  },
  presets: [require('nativewind/preset')],
  // Unused, yet each has a browser work out more styles for every element.
  corePlugins: {
    preflight: false,
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    fontSize: {
      xs: type(12, 16),
      sm: type(13, 18),
      base: type(15, 22),
      md: type(16, 22),
      lg: type(18, 24),
      bar: largeType(18, 24),
      'bar-sm': largeType(13, 18),
      xl: largeType(22, 28),
      '2xl': largeType(24, 36),
      '3xl': largeType(28, 34),
      '4xl': largeType(34, 40),
    },
    extend: {
      colors: mapEntries(palettes.light, ([name]) => [name, `var(--${name})`]),
      spacing: {
        ...inPixels(defaults.spacing),
        gutter: `${GUTTER}px`,
        touch: `${TOUCH_TARGET}px`,
      },
      borderRadius: {
        ...inPixels(defaults.borderRadius),
        field: '14px',
        card: '18px',
      },
      maxWidth: { page: `${PAGE_WIDTH}px`, dialog: '420px' },
      fontFamily: {
        display: ['Fraunces-ExtraBold'],
        serif: ['Fraunces-Bold'],
        sans: ['PlusJakartaSans-Regular'],
        label: ['PlusJakartaSans-SemiBold'],
        action: ['PlusJakartaSans-Bold'],
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palettes.dark),
        },
      }),
  ],
};
