import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '@/context/appContext';
import type { NoteDraft, NoteDraftState } from '@/services/notes/noteDraft';
import { combineUnsubscribes } from '@/utils/subscriptions';

/** Follows `draft`, and saves it when the app leaves the foreground, a relay starts or the editor unmounts. */
export function useNoteDraft(draft: NoteDraft): NoteDraftState & { hasSaveFailed: boolean } {
  const { services, device, reportError } = useAppContext();
  const state = useStore(draft.store);
  const hasSaveFailed = useStore(services.notes.store, ({ unsavedNoteIds }) =>
    unsavedNoteIds.includes(state.note.id),
  );

  useEffect(
    () =>
      combineUnsubscribes(
        device.addForegroundListener(draft.saveNow),
        services.relay.store.subscribe(draft.saveNow),
        () => void draft.finishEditing().catch((error) => reportError('notes.finishEditing', error)),
      ),
    [draft, device, services, reportError],
  );

  return { ...state, hasSaveFailed };
}
