import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from './components/FailureScreen';
import { FeedbackProvider } from './components/feedback/FeedbackProvider';
import { AppContext } from './hooks/AppContext';
import { OutboxesProvider } from './hooks/OutboxesProvider';
import { RemindersProvider } from './hooks/RemindersProvider';
import { WithdrawalsProvider } from './hooks/WithdrawalsProvider';
import { useSettings } from './hooks/settings';
import { startApp, type StartedApp } from './hooks/startApp';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, useServices } from './services/ServicesContext';
import type { Services } from './services/services';
import { ThemeProvider } from './theme/ThemeProvider';
import { loadFonts } from './theme/loadFonts';

function RunningApp(): ReactNode {
  const { appearance } = useSettings();
  return (
    <WithdrawalsProvider>
      <RemindersProvider>
        <ThemeProvider appearance={appearance}>
          <FeedbackProvider>
            <OutboxesProvider>
              <RootNavigator />
            </OutboxesProvider>
          </FeedbackProvider>
        </ThemeProvider>
      </RemindersProvider>
    </WithdrawalsProvider>
  );
}

/** Renders nothing, under the splash screen, until the database is open. */
function StartingApp(): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [startedApp, setStartedApp] = useState<StartedApp | null>(null);

  useEffect(() => {
    // The fonts load first, because the failure screen needs them too.
    loadFonts()
      .then(() => startApp(services))
      .then(setStartedApp)
      .catch(showBoundary)
      .finally(services.lifecycle.hideSplash);
  }, [services, showBoundary]);

  if (!startedApp) return null;
  return (
    <QueryClientProvider client={startedApp.queryClient}>
      <AppContext value={startedApp.context}>
        <RunningApp />
      </AppContext>
    </QueryClientProvider>
  );
}

/** Shown after a failed start or a render error. Retry starts the app again. */
function FailedApp({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ThemeProvider appearance="system">
      <FeedbackProvider>
        <FailureScreen error={error} onRetry={resetErrorBoundary} />
      </FeedbackProvider>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={FailedApp}>
              <StartingApp />
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
