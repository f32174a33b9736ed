import { countCodePoints } from '@protocol/text';
import debounce from 'es-toolkit/compat/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getUtf8ByteLength } from '@/utils/utf8';
import type { Note } from '../models';
import { extractPlainText } from './noteHtml';
import type { NoteService } from './noteService';

export const MAX_TITLE_LENGTH = 80;
const MAX_BODY_BYTES = 200 * 1024;
const SAVE_DELAY_MS = 1_000;
const MAX_SAVE_DELAY_MS = 5_000;

export interface NoteDraftState {
  note: Note;
  status: 'new' | 'saving' | 'saved';
  isTitleTooLong: boolean;
  /** The latest edit of the body was refused. */
  isBodyTooLarge: boolean;
}

/** The note that is open in an editor, with its autosave. */
export interface NoteDraft {
  store: StoreApi<NoteDraftState>;
  setTitle(title: string): void;
  /** Returns false, and keeps the previous body, when `bodyHtml` exceeds the size limit. */
  setBodyHtml(bodyHtml: string): boolean;
  flushPendingSave(): void;
  /** Saves the note, or discards it when it is new and blank. */
  finishEditing(): Promise<void>;
  deleteNote(): Promise<void>;
}

export function createNoteDraft(notes: NoteService, noteId: string | null): NoteDraft {
  const storedNote = noteId === null ? undefined : notes.getNote(noteId);
  const store = createStore<NoteDraftState>(() => ({
    note: storedNote ?? notes.createNote(),
    status: storedNote ? 'saved' : 'new',
    isTitleTooLong: false,
    isBodyTooLarge: false,
  }));
  const scheduleSave = debounce(saveDraft, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  let isDeleted = false;

  async function saveDraft(): Promise<void> {
    if (isDeleted) return;
    const { note } = store.getState();
    await notes.saveNote(note);
    if (store.getState().note === note) store.setState({ status: 'saved' });
  }

  function applyEdit(field: 'title' | 'bodyHtml', value: string): void {
    const { note } = store.getState();
    if (note[field] === value) return;
    store.setState({
      note: { ...note, [field]: value, updatedAt: new Date().toISOString() },
      status: 'saving',
    });
    void scheduleSave();
  }

  async function deleteNote(): Promise<void> {
    // Saved first, so that a failed delete loses no edit.
    void scheduleSave.flush();
    isDeleted = true;
    try {
      await notes.deleteNote(store.getState().note.id);
    } catch (error) {
      isDeleted = false;
      throw error;
    }
  }

  return {
    store,
    setTitle(title) {
      store.setState({ isTitleTooLong: countCodePoints(title.trim()) > MAX_TITLE_LENGTH });
      applyEdit('title', Array.from(title.trim()).slice(0, MAX_TITLE_LENGTH).join(''));
    },
    setBodyHtml(bodyHtml) {
      // The editor reports the restored body after a refusal, which must not clear the message.
      if (bodyHtml === store.getState().note.bodyHtml) return true;
      const isBodyTooLarge = getUtf8ByteLength(bodyHtml) > MAX_BODY_BYTES;
      store.setState({ isBodyTooLarge });
      if (!isBodyTooLarge) applyEdit('bodyHtml', bodyHtml);
      return !isBodyTooLarge;
    },
    flushPendingSave: () => void scheduleSave.flush(),
    async finishEditing() {
      const { title, bodyHtml } = store.getState().note;
      const isBlank = title === '' && extractPlainText(bodyHtml) === '';
      await scheduleSave.flush();
      if (!storedNote && isBlank) await notes.deleteNote(store.getState().note.id);
    },
    deleteNote,
  };
}
