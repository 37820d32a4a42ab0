import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashState } from '../components/states/CrashState';
import { useWaitingRequests } from '../hooks/friends/useWaitingRequests';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { MenusScreen } from '../screens/menus/MenusScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { useOpenSentLinks } from './SentLinks';
import { TabCapsule } from './TabCapsule';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  useOpenSentLinks();
  return <TabScreens waitingRequests={useWaitingRequests()} />;
}

/** Apart from the badge's query, which follows the focus, so that opening a screen redraws no tab. */
const TabScreens = memo(function TabScreens({
  waitingRequests,
}: {
  waitingRequests: number;
}) {
  return (
    <Tab.Navigator
      tabBar={props => <TabCapsule {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={CrashState}>{children}</ErrorBoundary>
      )}
    >
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Menus" component={MenusScreen} />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={{ tabBarBadge: waitingRequests }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
});
