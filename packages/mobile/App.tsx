// Shiftline's phone app. The entry point hands in the device it runs on.

import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from './src/context/TapShield';
import { DeviceContext } from './src/context/DeviceContext';
import { SessionProvider } from './src/context/SessionContext';
import { AppearanceProvider, useTheme } from './src/context/ThemeContext';
import type { Device } from './src/device/types';
import { i18n } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';

function ThemedStatusBar() {
  const isDark = useTheme().scheme === 'dark';
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

export function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            <AppearanceProvider>
              <ThemedStatusBar />
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
              <TapShield />
            </AppearanceProvider>
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
