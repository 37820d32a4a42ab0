import { clsx } from 'clsx';
import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadows } from '../../theme/shadows';
import { Touchable, type TouchableProps } from '../base/Touchable';

const CARD = 'rounded-card border border-separator bg-surface';

export function Card({ className, ...rest }: ViewProps) {
  return (
    <View
      className={clsx(CARD, 'p-4', className)}
      style={shadows.card}
      {...rest}
    />
  );
}

export function TouchableCard({ className, ...rest }: TouchableProps) {
  return (
    <Touchable
      className={clsx(CARD, 'p-4', className)}
      style={shadows.card}
      {...rest}
    />
  );
}

/** A card of rows, with a hairline between them. */
export function RowsCard({ className, children, ...rest }: ViewProps) {
  return (
    <View
      className={clsx(CARD, 'px-4', className)}
      style={shadows.card}
      {...rest}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View
            key={row.key}
            className={clsx('border-separator', index > 0 && 'border-t')}
          >
            {row}
          </View>
        ))}
    </View>
  );
}
