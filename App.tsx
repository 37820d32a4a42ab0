import './global.css';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastProvider } from './components/overlays/Toast';
import { CrashState } from './components/states/CrashState';
import { DataProvider } from './contexts/DataProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { SentLinkProvider } from './navigation/SentLinks';
import { TimerAlarm } from './screens/cook/TimerAlarm';
import type { Device } from './services/device/Device';
import { PaletteProvider } from './theme/usePalette';

export function App({ device }: { device: Device }) {
  const dark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <PaletteProvider>
          <View className="flex-1 bg-canvas">
            <ErrorBoundary
              FallbackComponent={CrashState}
              onError={() => device.hideSplash()}
            >
              <ToastProvider>
                <SentLinkProvider links={device.links}>
                  <DataProvider device={device}>
                    <AppNavigation />
                    <TimerAlarm />
                  </DataProvider>
                </SentLinkProvider>
              </ToastProvider>
            </ErrorBoundary>
          </View>
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
