import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from './palette';

const PaletteContext = createContext(palettes.light);

/** Follows the phone's theme once, for every icon. */
export function PaletteProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Colours for whatever takes no class: icons, SVG and third-party views. */
export const usePalette = () => use(PaletteContext);
