import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext, type AppDependencies } from './context/appContext';
import { useServiceStartup } from './hooks/useServiceStartup';
import { i18n } from './i18n';
import { AppShell } from './navigation/AppShell';
import { CrashScreen } from './screens/CrashScreen';
import { FONT_ASSETS } from './theme';

void preventAutoHideAsync();

export function App(dependencies: AppDependencies): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => dependencies.reportError('app.render', error)}
          >
            <RunningApp {...dependencies} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

/** The services live inside the error boundary, so a crash that removes the banner also stops capture. */
function RunningApp({ device, hub, views, reportError }: AppDependencies): ReactNode {
  const services = useServiceStartup({ device, hub, reportError });
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const context = useMemo(
    () => services && { services, device, views, reportError },
    [services, device, views, reportError],
  );
  const isReady = context !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    isReady && (
      <AppContext value={context}>
        <AppShell />
      </AppContext>
    )
  );
}
