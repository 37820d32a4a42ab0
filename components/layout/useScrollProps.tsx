import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_BAR_CLEARANCE } from '../../theme/measures';
import { usePalette } from '../../theme/usePalette';

// On a connection that hangs the refresh goes on, but the spinner doesn't.
const LONGEST_SPIN_MS = 4000;

export type Refresh = () => Promise<unknown>;

/** What every scrolling page shares: gutters, room at the bottom and pull to refresh. */
export function useScrollProps(onRefresh?: Refresh) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const underTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    const stop = () => setRefreshing(false);
    setRefreshing(true);
    setTimeout(stop, LONGEST_SPIN_MS);
    onRefresh?.().then(stop, stop);
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingBottom: insets.bottom + (underTabBar ? TAB_BAR_CLEARANCE : GUTTER),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.surface}
      />
    ),
  };
}
