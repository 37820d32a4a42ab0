import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { BackHeader } from '../components/layout/Headers';
import { Screen } from '../components/layout/Screen';
import { CrashState } from '../components/states/CrashState';
import { useDevice } from '../contexts/DeviceContext';
import { useSessionState } from '../hooks/auth/useSessionState';
import { usePalette } from '../theme/usePalette';
import { signedInScreens, signedOutScreens, Stack } from './stack';

function CrashedScreen(props: FallbackProps) {
  return (
    <Screen header={<BackHeader />}>
      <CrashState {...props} />
    </Screen>
  );
}

const guarded = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
);

/** The sign-in gate: the cook's screens exist only while there is an account. */
export function AppNavigation() {
  const device = useDevice();
  const { account } = useSessionState();
  const colors = { ...DefaultTheme.colors, background: usePalette().canvas };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => device.hideSplash()}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
      >
        {account ? signedInScreens : signedOutScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
