import { foldText } from '@protocol/text';
import { debounce, once, orderBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { filterByQuery } from '@/utils/search';
import type { LoadStatus, Note } from '../models';
import type { ServiceContext } from '../serviceContext';
import { createExportDocument, extractPlainText, sanitizeNoteHtml } from './noteHtml';

const SAVE_RETRY_INTERVAL_MS = 3_000;
const PREVIEW_LENGTH = 120;

export interface NoteEntry {
  note: Note;
  previewText: string;
  searchText: string;
}

export interface NoteState {
  loadStatus: LoadStatus;
  unreadableCount: number;
  /** The notes whose latest save failed. They stay in memory and are retried. */
  unsavedNoteIds: string[];
  /** Returns the notes, newest first. The function's identity changes whenever they do. */
  getEntries(): NoteEntry[];
}

export interface NoteService {
  store: StoreApi<NoteState>;
  loadNotes(): Promise<void>;
  getNote(noteId: string): Note | undefined;
  /** Returns an empty note for the current class. It is not stored until saveNote(). */
  createNote(): Note;
  /** Never rejects: a failure is recorded in `unsavedNoteIds`. */
  saveNote(note: Note): Promise<void>;
  deleteNote(noteId: string): Promise<void>;
  exportNote(note: Note): Promise<void>;
  dispose(): void;
}

export function getNoteTitle({ title }: Note): string {
  return title || i18n.t('notes.untitled');
}

export function searchNotes(entries: NoteEntry[], query: string): NoteEntry[] {
  return filterByQuery(entries, query, ({ searchText }) => searchText);
}

function createEntry(note: Note): NoteEntry {
  const text = extractPlainText(note.bodyHtml);
  return { note, previewText: text.slice(0, PREVIEW_LENGTH), searchText: foldText(`${note.title}\n${text}`) };
}

export function createNoteService({
  database,
  device,
  sessionStore,
  reportError,
}: ServiceContext): NoteService {
  const entriesById = new Map<string, NoteEntry>();
  const unsavedNoteIds = new Set<string>();
  const store = createStore<NoteState>(() => ({
    loadStatus: 'loading',
    unreadableCount: 0,
    ...getSnapshot(),
  }));
  const scheduleRetry = debounce(() => unsavedNoteIds.forEach(writeNote), SAVE_RETRY_INTERVAL_MS);

  /** getEntries() sorts lazily, so the cost of a save does not depend on the note count. */
  function getSnapshot(): Pick<NoteState, 'getEntries' | 'unsavedNoteIds'> {
    return {
      unsavedNoteIds: [...unsavedNoteIds],
      getEntries: once(() => orderBy([...entriesById.values()], [({ note }) => note.updatedAt], ['desc'])),
    };
  }

  async function writeNote(noteId: string): Promise<void> {
    const entry = entriesById.get(noteId);
    if (!entry) return;
    try {
      await database.notes.writeRecord(noteId, entry.note);
      unsavedNoteIds.delete(noteId);
    } catch (error) {
      reportError('notes.save', error);
      unsavedNoteIds.add(noteId);
      scheduleRetry();
    }
    store.setState({ unsavedNoteIds: [...unsavedNoteIds] });
  }

  return {
    store,
    async loadNotes() {
      store.setState({ loadStatus: 'loading' });
      try {
        const { records, unreadableCount } = await database.notes.readAllRecords();
        for (const note of records) {
          if (!entriesById.has(note.id)) entriesById.set(note.id, createEntry(note));
        }
        store.setState({ loadStatus: 'loaded', unreadableCount, ...getSnapshot() });
      } catch (error) {
        reportError('notes.load', error);
        store.setState({ loadStatus: 'failed' });
      }
    },
    getNote: (noteId) => entriesById.get(noteId)?.note,
    createNote() {
      const { session } = sessionStore.getState();
      const createdAt = new Date().toISOString();
      return {
        id: device.createUuid(),
        classId: session?.classId ?? null,
        className: session?.className ?? null,
        title: '',
        bodyHtml: '',
        createdAt,
        updatedAt: createdAt,
      };
    },
    saveNote(note) {
      entriesById.set(note.id, createEntry({ ...note, bodyHtml: sanitizeNoteHtml(note.bodyHtml) }));
      store.setState(getSnapshot());
      return writeNote(note.id);
    },
    async deleteNote(noteId) {
      // Removed first, so that a retry cannot queue a write after the delete.
      unsavedNoteIds.delete(noteId);
      await database.notes.deleteRecord(noteId);
      entriesById.delete(noteId);
      // A write that was already queued can have failed and added noteId again.
      unsavedNoteIds.delete(noteId);
      store.setState(getSnapshot());
    },
    exportNote: (note) =>
      device.fileSharing.shareText({
        fileName: `${getNoteTitle(note)}.html`,
        mimeType: 'text/html',
        content: createExportDocument(getNoteTitle(note), note.bodyHtml),
      }),
    dispose: scheduleRetry.cancel,
  };
}
