import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon';
import { SearchField } from '../../components/fields/SearchField';
import { BackHeader } from '../../components/layout/Headers';
import { ListBody } from '../../components/layout/ListBody';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useFriendships } from '../../hooks/friends/useFriendships';
import { usePullToRefresh } from '../../hooks/friends/usePullToRefresh';
import type { PublicProfile } from '../../shared/schemas/profile';
import { searchNeedles, searchText } from '../../shared/search/searchText';
import { CookRow } from './CookRow';
import { NotLoaded } from './NotLoaded';

const byName = (friends: PublicProfile[]) =>
  friends
    .map(cook => ({
      cook,
      words: searchText(`${cook.displayName} ${cook.username}`),
    }))
    .sort((a, b) => (a.words < b.words ? -1 : 1));

const renderRow = ({ item }: { item: { cook: PublicProfile } }) => (
  <CookRow
    cook={item.cook}
    className="border-b border-separator py-3"
    trailing={<Icon glyph={ChevronRight} size={18} tone="muted" />}
  />
);

export function FriendListScreen() {
  const [search, setSearch] = useState('');
  const { data, error } = useFriendships();
  const refresh = usePullToRefresh();
  const friends = useMemo(() => data && byName(data.friends), [data]);
  const needles = searchNeedles(search);

  return (
    <Screen header={<BackHeader title="Your friends" />}>
      <View className="px-gutter pb-1">
        <SearchField
          label="Search friends"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <ListBody
        data={friends?.filter(({ words }) =>
          needles.every(needle => words.includes(needle)),
        )}
        renderItem={renderRow}
        keyExtractor={({ cook }) => cook.id}
        ListEmptyComponent={
          friends ? (
            <EmptyState
              icon={SearchX}
              title="No friend of that name"
              message="Try the start of their name or username."
            />
          ) : (
            <NotLoaded error={error} />
          )
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
