import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryPage } from './pages/RecoveryPage';
import { Router } from './router/Router';
import { StartupGate } from './router/StartupGate';
import { createStores } from './stores/createStores';
import { startStoreSync } from './stores/startStoreSync';
import { StoresContext } from './stores/storeHooks';
import { useAppTheme } from './utils/hooks/useAppTheme';
import { i18n } from './utils/text/i18n';

/** Everything platform-bound arrives as props; docs/architecture.md lists the services. */
export default function App({ services, DialogContainer, NavigationContainer }) {
  const [stores] = useState(() => createStores(services));
  const theme = useAppTheme();

  useEffect(() => startStoreSync(stores), [stores]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <I18nextProvider i18n={i18n}>
            <StoresContext value={stores}>
              <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
              {/* A render error must not end the process, which also hosts the accessibility service. */}
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => <RecoveryPage onRetry={resetErrorBoundary} />}
                onError={(error) => services.telemetry.recordCrash(error)}
              >
                <StartupGate>
                  <Router NavigationContainer={NavigationContainer} DialogContainer={DialogContainer} />
                </StartupGate>
              </ErrorBoundary>
            </StoresContext>
          </I18nextProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
