import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '#components/organisms/ErrorBoundary.jsx';
import { ToastHost } from '#components/organisms/ToastHost.jsx';
import { AppThemeProvider } from '#context/AppThemeProvider.jsx';
import { EnvironmentContext } from '#context/contexts.js';
import { SessionProvider } from '#context/SessionProvider.jsx';
import { createI18n } from '#i18n/createI18n.js';
import { RootNavigator } from '#navigation/RootNavigator.jsx';
import { createPreferencesStore } from '#store/createPreferencesStore.js';
import { createSessionStore } from '#store/createSessionStore.js';

/** `adapters` has the shape of `createDeviceAdapters()`. `defaultServerUrl` is the address that the build ships with. */
export function App({ adapters, defaultServerUrl }) {
  const [i18n] = useState(createI18n);
  const [environment] = useState(() => ({
    adapters,
    defaultServerUrl,
    sessionStore: createSessionStore(adapters),
    preferencesStore: createPreferencesStore(adapters.keyValueStorage),
  }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <EnvironmentContext value={environment}>
              <SessionProvider>
                <AppThemeProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </AppThemeProvider>
              </SessionProvider>
            </EnvironmentContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
