import { range } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import { ackSchema } from '@protocol/commands';
import { CLASS_PATH, createDocuments, getDateInHours, writeDocument } from './support/documents';
import { isAllowed, setUpRulesEnvironment } from './support/rulesEnvironment';

const { deleteAsServer, getAllowedCallers, getClient, restoreDocuments, setAsServer } =
  setUpRulesEnvironment();
const { ack, demoChunk, frameStatus, hubPresence, membership, presentingChunk, student } = createDocuments();

function queryClass(firestore, collectionPath, ...constraints) {
  return getDocs(query(collection(firestore, CLASS_PATH, collectionPath), ...constraints));
}

function queryChunks(firestore, studentId, mode) {
  return queryClass(firestore, `frames/${studentId}/chunks`, where('mode', '==', mode));
}

function getChunkRefs(firestore, studentId) {
  return range(20).map((chunkIndex) =>
    doc(firestore, `${CLASS_PATH}/frames/${studentId}/chunks/${chunkIndex}`),
  );
}

describe('queries', () => {
  it("allows a student's command query by that student and the teacher", async () => {
    const callers = await getAllowedCallers((firestore, studentId) =>
      queryClass(
        firestore,
        'commands',
        where('recipientId', 'in', [studentId, 'all']),
        where('issuedAt', '>', getDateInHours(-12)),
        orderBy('issuedAt'),
      ),
    );

    expect(callers).toEqual(['owner', 'teacher']);
  });

  it("allows a student's ack query by that student and the teacher", async () => {
    const callers = await getAllowedCallers((firestore, studentId) =>
      queryClass(firestore, 'acks', where('studentId', '==', studentId)),
    );

    expect(callers).toEqual(['owner', 'teacher']);
  });

  it('allows a page of a thread by its student and the teacher', async () => {
    const callers = await getAllowedCallers((firestore, studentId) =>
      queryClass(
        firestore,
        'messages',
        where('studentId', '==', studentId),
        orderBy('sentAt', 'desc'),
        limit(50),
      ),
    );

    expect(callers).toEqual(['owner', 'teacher']);
  });

  it('allows the ordered link query by the whole class', async () => {
    const callers = await getAllowedCallers((firestore) => queryClass(firestore, 'links', orderBy('order')));

    expect(callers).toEqual(['owner', 'classmate', 'teacher']);
  });

  it('allows the query for presenting chunks by the whole class', async () => {
    const callers = await getAllowedCallers((firestore) => queryChunks(firestore, 'owner', 'presenting'));

    expect(callers).toEqual(['owner', 'classmate', 'teacher']);
  });

  it('allows the query for demo chunks only by their owner and the teacher', async () => {
    const callers = await getAllowedCallers((firestore) => queryChunks(firestore, 'owner', 'demo'));

    expect(callers).toEqual(['owner', 'teacher']);
  });

  it.each(['classes', 'joinCodes'])('allows the query of %s by teacherId by that teacher', async (path) => {
    const callers = await getAllowedCallers((firestore) =>
      getDocs(query(collection(firestore, path), where('teacherId', '==', 'teacher'))),
    );

    expect(callers).toEqual(['teacher']);
  });

  it.each(['chunks', 'messages', 'students'])(
    'denies a collection group query of %s',
    async (collectionId) => {
      const callers = await getAllowedCallers((firestore) =>
        getDocs(collectionGroup(firestore, collectionId)),
      );

      expect(callers).toEqual([]);
    },
  );
});

describe('documents that do not exist', () => {
  it.each(['messages/unsent', 'frames/classmate', 'transfers/unknown'])(
    'reports %s as missing to a student',
    async (path) => {
      const snapshot = await getDoc(doc(getClient('owner'), CLASS_PATH, path));

      expect(snapshot.exists()).toBe(false);
    },
  );

  it('allows get of a missing message only by the class', async () => {
    const callers = await getAllowedCallers((firestore) =>
      getDoc(doc(firestore, CLASS_PATH, 'messages/unsent')),
    );

    expect(callers).toEqual(['owner', 'classmate', 'teacher']);
  });
});

describe('frame writes', () => {
  afterEach(() => restoreDocuments(frameStatus.path, presentingChunk.path, demoChunk.path));

  it('allows a batch that sets 20 chunks by their owner', async () => {
    const callers = await getAllowedCallers((firestore, studentId) => {
      const batch = writeBatch(firestore);
      for (const chunkRef of getChunkRefs(firestore, studentId)) batch.set(chunkRef, presentingChunk.data);
      return batch.commit();
    });

    expect(callers).toEqual(['owner']);
  });

  it('allows a batch that deletes 20 chunks, existing or not, by their owner', async () => {
    await deleteAsServer(demoChunk.path);

    const callers = await getAllowedCallers((firestore, studentId) => {
      const batch = writeBatch(firestore);
      for (const chunkRef of getChunkRefs(firestore, studentId)) batch.delete(chunkRef);
      return batch.commit();
    });

    expect(callers).toEqual(['owner']);
  });

  it('allows the owner to delete a frame status that does not exist', async () => {
    await deleteAsServer(frameStatus.path);

    expect(await isAllowed(deleteDoc(doc(getClient('owner'), frameStatus.path)))).toBe(true);
  });
});

it.each(ackSchema.shape.status.options)('allows overwriting an ack with status %s', async (status) => {
  expect(await isAllowed(writeDocument(getClient('owner'), ack, { status }))).toBe(true);
});

describe.each(['left', 'kicked', 'replaced'])('after the membership becomes %s', (status) => {
  beforeEach(() => setAsServer({ [membership.path]: { role: 'student', status } }));
  afterEach(() => restoreDocuments(membership.path));

  it('denies a heartbeat', async () => {
    expect(await isAllowed(writeDocument(getClient('owner'), student))).toBe(false);
  });

  it('denies reading the hub presence', async () => {
    expect(await isAllowed(getDoc(doc(getClient('owner'), hubPresence.path)))).toBe(false);
  });

  it('lets the student read the status', async () => {
    const snapshot = await getDoc(doc(getClient('owner'), membership.path));

    expect(snapshot.get('status')).toBe(status);
  });
});
