import Svg, { Path, Rect } from 'react-native-svg';
import { palettes } from '../../theme/palette';
import { markShapes } from './markShapes';

const { accent, canvas } = palettes.light;

export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={accent} />
      <Path d={markShapes.bowl} fill={canvas} />
      <Path
        d={markShapes.lines.join('')}
        fill="none"
        stroke={canvas}
        strokeWidth={markShapes.lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
