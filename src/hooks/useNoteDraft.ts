import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '@/context/appContext';
import type { NoteDraft, NoteDraftState } from '@/services/notes/noteDraft';
import { combineUnsubscribes } from '@/utils/subscriptions';

/** Subscribes to `draft`, and saves it when the foreground or relay state changes and when the editor unmounts. */
export function useNoteDraft(draft: NoteDraft): NoteDraftState & { hasSaveFailed: boolean } {
  const { services, device, reportError } = useAppContext();
  const state = useStore(draft.store);
  const hasSaveFailed = useStore(services.notes.store, ({ unsavedNoteIds }) =>
    unsavedNoteIds.includes(state.note.id),
  );

  useEffect(
    () =>
      combineUnsubscribes(
        device.addForegroundListener(draft.flushPendingSave),
        services.relay.store.subscribe(draft.flushPendingSave),
        () => void draft.finishEditing().catch((error) => reportError('notes.finishEditing', error)),
      ),
    [draft, device, services, reportError],
  );

  return { ...state, hasSaveFailed };
}
