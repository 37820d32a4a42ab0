import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/base/Text';
import { ListBody } from '../../../components/layout/ListBody';
import { Section } from '../../../components/layout/Section';
import { useFeed } from '../../../hooks/friends/useFeed';
import { usePullToRefresh } from '../../../hooks/friends/usePullToRefresh';
import type { RecipeSummary } from '../../../shared/schemas/recipe';
import { useLargeText } from '../../../theme/useLargeText';
import { ListEnd } from '../ListEnd';
import { FeedTile } from './FeedTile';

/** The last row's missing tile stays as a gap, so that all tiles have one width. */
type Row = (RecipeSummary | undefined)[];

const inRows = (recipes: RecipeSummary[], columns: number): Row[] =>
  Array.from({ length: Math.ceil(recipes.length / columns) }, (_, row) =>
    Array.from(
      { length: columns },
      (__, column) => recipes[row * columns + column],
    ),
  );

const renderRow = ({ item }: { item: Row }) => (
  <View className="flex-row flex-wrap gap-x-3">
    {item.map((recipe, column) => (
      <View key={column} className="min-w-0 shrink grow basis-[8rem]">
        {recipe && <FeedTile recipe={recipe} />}
      </View>
    ))}
  </View>
);

interface Props {
  shown: boolean;
  /** What scrolls above the feed. */
  children: ReactNode;
}

export function Feed({ shown, children }: Props) {
  const list = useRef<FlashListRef<Row>>(null);
  const feed = useFeed();
  const refresh = usePullToRefresh();
  const columns = useLargeText() ? 1 : 2;
  const rows = useMemo(
    () => (shown && feed.items ? inRows(feed.items, columns) : []),
    [shown, feed.items, columns],
  );
  useScrollToTop(list);

  const heading = (
    <View className="pb-3 pt-5">
      <Section title="New from friends">
        {feed.items?.length === 0 && (
          <Text tone="muted">
            Nothing yet. Recipes show here when your friends make them public.
          </Text>
        )}
      </Section>
    </View>
  );
  return (
    <ListBody
      ref={list}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {children}
          {shown && heading}
        </>
      }
      ListFooterComponent={shown ? <ListEnd list={feed} /> : null}
      onEndReached={feed.loadMore}
      onEndReachedThreshold={1}
      onRefresh={refresh}
    />
  );
}
