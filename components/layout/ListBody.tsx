import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { useScrollProps, type Refresh } from './useScrollProps';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: Refresh;
}

/** How far past the screen's edges rows are drawn, ready to scroll in. */
export const DRAW_DISTANCE = 250;

// Left on, a new first row or a new search result would land above the fold.
const followTheTop = { disabled: true };

/** A screen's content when it is a list of any length. */
export function ListBody<Item>({ onRefresh, ...rest }: Props<Item>) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={followTheTop}
      {...useScrollProps(onRefresh)}
      {...rest}
    />
  );
}
