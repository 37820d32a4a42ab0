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

// Left on, a new first row or a new search result would land above the fold.
const followTheTop = { disabled: true };

/** A screen's content when it is a list of any length. */
export function ListBody<Item>({ onRefresh, ...rest }: Props<Item>) {
  return (
    <FlashList
      maintainVisibleContentPosition={followTheTop}
      {...useScrollProps(onRefresh)}
      {...rest}
    />
  );
}
