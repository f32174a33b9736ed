import { StackActions, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Overlay } from '@/components/common/Overlay';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { RelayStage } from '@/components/watch/RelayStage';
import { useServices } from '@/context/appContext';
import { useRelayState } from '@/hooks/useRelay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createNoteDraft, type NoteDraft } from '@/services/notes/noteDraft';
import { createThemedStyles } from '@/theme';

/** An overlay and not a route, so the screen below stays mounted and returns as the student left it. */
export function WatchOverlay(): ReactNode {
  const { relay, isExited } = useRelayState();
  return relay && !isExited && <WatchScreen presenterName={relay.presenterName} />;
}

function WatchScreen({ presenterName }: { presenterName: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { notes, session } = useServices();
  const { isLandscape, isTablet } = useWindowLayout();
  const [draft, setDraft] = useState<NoteDraft | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // A student who is still writing when the relay ends continues in the full editor.
  const continueInEditor = useEffectEvent(() => {
    if (!draft || !session.store.getState().session) return;
    const { note, status } = draft.store.getState();
    draft.flushPendingSave();
    if (status !== 'new') navigation.dispatch(StackActions.push('NoteEditor', { noteId: note.id }));
  });
  useEffect(() => {
    return () => continueInEditor();
  }, []);

  function closeNotePanel(): void {
    setDraft(null);
  }

  return (
    <Overlay label={t('watch.presenter', { name: presenterName })} onRequestClose={closeNotePanel}>
      <StatusBar style="light" />
      <SafeAreaView style={[styles.screen, isLandscape && styles.landscape]}>
        <RelayStage
          presenterName={presenterName}
          isNotePanelOpen={draft !== null}
          onWriteNote={() => setDraft(createNoteDraft(notes, null))}
        />
        {draft && (
          // The panel is inside the safe area, so its own provider gives the toolbar no second inset.
          <SafeAreaProvider style={isLandscape ? styles.sidePanel : { flex: isTablet ? 1 : 1.5 }}>
            <NoteEditor
              draft={draft}
              closeIcon="close"
              closeLabel={t('watch.closeNote')}
              onClose={closeNotePanel}
            />
          </SafeAreaProvider>
        )}
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.stage },
  landscape: { flexDirection: 'row' },
  sidePanel: { flex: 1, maxWidth: 420 },
}));
