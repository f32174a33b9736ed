import { useStore } from 'zustand';
import { useServices } from '@/context/appContext';
import type { ReceivedFile } from '@/services/models';
import type { NoteEntry, NoteState } from '@/services/notes/noteService';
import type { FileLibraryState } from '@/services/transfers/fileLibrary';

export function useNoteList(): NoteState & { entries: NoteEntry[] } {
  const state = useStore(useServices().notes.store);
  return { ...state, entries: state.getEntries() };
}

export function useFileList(): FileLibraryState {
  return useStore(useServices().files.store);
}

/** Returns null unless the file is the one being downloaded. */
export function useDownloadedBytes(fileId: string): number | null {
  return useStore(useServices().transfers.progressStore, (progress) =>
    progress.fileId === fileId ? progress.bytesWritten : null,
  );
}

/** The files that the incoming file toast reports on, oldest first. */
export function useIncomingFiles(): ReceivedFile[] {
  const { fileIds } = useStore(useServices().transfers.toastStore);
  const { files } = useFileList();
  return files.filter(({ id }) => fileIds.includes(id)).reverse();
}
