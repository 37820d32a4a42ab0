import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palette';

/** Colours for whatever takes no class: icons, SVG and third-party views. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
