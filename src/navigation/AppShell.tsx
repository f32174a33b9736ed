import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CaptureBanner } from '@/components/capture/CaptureBanner';
import { ConsentSheet } from '@/components/capture/ConsentSheet';
import { ConnectionAnnouncer } from '@/components/classroom/ConnectionAnnouncer';
import { FloatingToasts } from '@/components/classroom/Toasts';
import { OverlayHost } from '@/components/common/OverlayHost';
import { OperationFailureSheet } from '@/components/schoolbag/OperationFailureSheet';
import { OperationFailureContext, type ItemOperationName } from '@/context/operationFailureContext';
import { IdentityOverlay } from '@/screens/IdentityOverlay';
import { WatchOverlay } from '@/screens/WatchOverlay';
import { usePalette } from '@/theme';
import { AppNavigator } from './AppNavigator';

const SCHOOLBAG_ROUTES = ['Schoolbag', 'NoteEditor', 'FileViewer'];
/** These screens render InlineToasts. */
const INLINE_TOAST_ROUTES = ['Schoolbag', 'NoteEditor', 'Messages'];

/** Lays out the capture banner above the screens and overlays, and everything above the keyboard. */
export function AppShell(): ReactNode {
  const { background } = usePalette();
  const [routeName, setRouteName] = useState('');
  const [failedOperation, setFailedOperation] = useState<ItemOperationName | null>(null);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={(state) => setRouteName(state?.routes.at(-1)?.name ?? '')}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: background }}>
        <CaptureBanner />
        {/* This provider measures the insets that remain after the banner and the keyboard. */}
        <SafeAreaProvider>
          <OperationFailureContext value={setFailedOperation}>
            <OverlayHost>
              <AppNavigator />
              {!INLINE_TOAST_ROUTES.includes(routeName) && <FloatingToasts />}
              {failedOperation && (
                <OperationFailureSheet
                  operationName={failedOperation}
                  onDismiss={() => setFailedOperation(null)}
                />
              )}
              <WatchOverlay />
              <ConsentSheet />
              <IdentityOverlay isInSchoolbag={SCHOOLBAG_ROUTES.includes(routeName)} />
            </OverlayHost>
          </OperationFailureContext>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
      <ConnectionAnnouncer />
    </NavigationContainer>
  );
}
