import type { ViewStyle } from 'react-native';

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(35, 24, 19, 0.06)' },
  floating: { boxShadow: '0 4px 24px rgba(35, 24, 19, 0.14)' },
  accent: { boxShadow: '0 4px 12px rgba(169, 70, 29, 0.3)' },
} satisfies Record<string, ViewStyle>;
