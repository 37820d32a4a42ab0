import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PAGE_WIDTH } from '../../theme/measures';
import { shadows } from '../../theme/shadows';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../base/Icon';
import { dishGlyph } from './dishGlyph';
import { hueOf } from './hueOf';

interface Props {
  title: string;
  height: number;
  wide?: boolean;
}

/** A plate on a checked cloth, for a recipe without a photo. */
export const DrawnDish = memo(function DrawnDish({
  title,
  height,
  wide,
}: Props) {
  const hue = hueOf(title);
  const color = usePalette()[hue];
  const width = wide ? PAGE_WIDTH : height;
  const stripe = height / 9;
  const plate = height * 0.68;

  const stripes = (span: number, draw: (at: number) => string) => (
    <Path
      d={Array.from({ length: Math.ceil(span / stripe / 2) }, (_, index) =>
        draw((index * 2 + 1.5) * stripe),
      ).join('')}
      stroke={color}
      strokeWidth={stripe}
      strokeOpacity={0.11}
    />
  );

  return (
    <View className="flex-1 items-center justify-center">
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {stripes(width, x => `M${x} 0v${height}`)}
        {stripes(height, y => `M0 ${y}h${width}`)}
      </Svg>
      <View
        className="rounded-full bg-surface"
        style={[
          shadows.card,
          { width: plate, height: plate, padding: plate * 0.09 },
        ]}
      >
        <View className="flex-1 items-center justify-center rounded-full border border-separator">
          <Icon glyph={dishGlyph(title)} tone={hue} size={plate * 0.42} />
        </View>
      </View>
    </View>
  );
});
