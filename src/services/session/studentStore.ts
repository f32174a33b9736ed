import { identity } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CURRENT_RECORD_ID, type StudentRecord } from '@/database/database';
import type { RecordCollection } from '@/database/recordCollection';
import type { ServiceContext } from '../serviceContext';

/** A store for the current student's private state. It survives a restart and is erased when the session ends. */
export async function loadStudentStore<State extends object>(
  { sessionStore, reportError }: ServiceContext,
  collection: RecordCollection<StudentRecord<State>>,
  emptyState: State,
  getSavedState: (state: State) => State = identity,
): Promise<StoreApi<State>> {
  const store = createStore<State>(() => emptyState);

  function deleteSavedState(): void {
    collection.deleteRecord(CURRENT_RECORD_ID).catch((error) => reportError('studentStore.delete', error));
  }

  // Only a cache or a draft is stored here, so a failed read must not prevent start-up.
  const savedRecord = await collection
    .readRecord(CURRENT_RECORD_ID)
    .catch((error) => reportError('studentStore.load', error));
  if (savedRecord && savedRecord.studentId === sessionStore.getState().session?.studentId) {
    store.setState(savedRecord.state);
  } else if (savedRecord) {
    deleteSavedState();
  }

  store.subscribe((state) => {
    const { session } = sessionStore.getState();
    if (!session) return;
    collection
      .writeRecord(CURRENT_RECORD_ID, { studentId: session.studentId, state: getSavedState(state) })
      .catch((error) => reportError('studentStore.save', error));
  });
  sessionStore.subscribe(({ session }, previousState) => {
    if (session || !previousState.session) return;
    store.setState(emptyState);
    deleteSavedState();
  });

  return store;
}
