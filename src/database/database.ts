import { z } from 'zod';
import type { KeyValueStorage } from '@/device/device';
import { createRecordCollection, type RecordCollection } from './recordCollection';
import * as records from './records';

/** The id in a collection that holds one record. */
export const CURRENT_RECORD_ID = 'current';

/** State that only the student with `studentId` may see. */
export interface StudentRecord<State> {
  studentId: string;
  state: State;
}

export interface Database {
  session: RecordCollection<z.infer<typeof records.savedSessionSchema>>;
  joinCredentials: RecordCollection<records.JoinCredential>;
  recentClasses: RecordCollection<records.RecentClass>;
  notes: RecordCollection<records.Note>;
  files: RecordCollection<records.ReceivedFile>;
  deletedTransfers: RecordCollection<records.DeletedTransfer>;
  thread: RecordCollection<StudentRecord<records.Thread>>;
  draft: RecordCollection<StudentRecord<{ text: string }>>;
  links: RecordCollection<StudentRecord<records.LinkList>>;
}

function createStudentRecordSchema<State>(stateSchema: z.ZodType<State>): z.ZodType<StudentRecord<State>> {
  return z.object({ studentId: z.string(), state: stateSchema });
}

export function createDatabase(storage: KeyValueStorage): Database {
  return {
    session: createRecordCollection(storage, 'session', records.savedSessionSchema),
    joinCredentials: createRecordCollection(storage, 'joinCredentials', records.joinCredentialSchema),
    recentClasses: createRecordCollection(storage, 'recentClasses', records.recentClassSchema),
    notes: createRecordCollection(storage, 'notes', records.noteSchema),
    files: createRecordCollection(storage, 'files', records.receivedFileSchema),
    deletedTransfers: createRecordCollection(storage, 'deletedTransfers', records.deletedTransferSchema),
    thread: createRecordCollection(storage, 'thread', createStudentRecordSchema(records.threadSchema)),
    draft: createRecordCollection(storage, 'draft', createStudentRecordSchema(records.draftSchema)),
    links: createRecordCollection(storage, 'links', createStudentRecordSchema(records.linkListSchema)),
  };
}
