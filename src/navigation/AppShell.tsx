import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CaptureBanner } from '@/components/capture/CaptureBanner';
import { CaptureNoticeToast } from '@/components/capture/CaptureNoticeToast';
import { ConsentSheet } from '@/components/capture/ConsentSheet';
import { ConnectionAnnouncer } from '@/components/classroom/ConnectionAnnouncer';
import { OverlayHost } from '@/components/common/OverlayHost';
import { ToastArea } from '@/components/common/ToastArea';
import { IncomingFileToast } from '@/components/schoolbag/IncomingFileToast';
import { IdentityOverlay } from '@/screens/IdentityOverlay';
import { WatchOverlay } from '@/screens/WatchOverlay';
import { usePalette } from '@/theme';
import { AppNavigator } from './AppNavigator';

const SCHOOLBAG_ROUTES = ['Schoolbag', 'NoteEditor', 'FileViewer'];
/** A toast at the bottom would cover the tab bar, toolbar or composer of these routes. */
const BOTTOM_BAR_ROUTES = ['Schoolbag', 'NoteEditor', 'Messages'];

/** Lays out the capture banner above the screens and overlays, and everything above the keyboard. */
export function AppShell(): ReactNode {
  const { background } = usePalette();
  const [routeName, setRouteName] = useState('');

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
          <OverlayHost>
            <AppNavigator />
            <ToastArea position={BOTTOM_BAR_ROUTES.includes(routeName) ? 'top' : 'bottom'}>
              <CaptureNoticeToast />
              <IncomingFileToast />
            </ToastArea>
            <WatchOverlay />
            <ConsentSheet />
            <IdentityOverlay isInSchoolbag={SCHOOLBAG_ROUTES.includes(routeName)} />
          </OverlayHost>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
      <ConnectionAnnouncer />
    </NavigationContainer>
  );
}
