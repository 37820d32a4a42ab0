import type { Hue } from '../../theme/palette';

const HUES = ['accent', 'success', 'warning', 'info'] as const;

/** The same name always gets the same hue. */
export function hueOf(name: string): Hue {
  const sum = [...name].reduce((total, char) => total + char.charCodeAt(0), 0);
  return HUES[sum % HUES.length] ?? 'accent';
}
