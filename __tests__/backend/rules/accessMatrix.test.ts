import { uniq } from 'es-toolkit';
import { deleteDoc, doc, getDoc, getDocs } from 'firebase/firestore';
import { CALLERS } from './support/callers';
import { createDocuments, writeDocument } from './support/documents';
import { setUpRulesEnvironment } from './support/rulesEnvironment';

const { deleteAsServer, getAllowedCallers, restoreDocuments } = setUpRulesEnvironment();

const OWNER = ['owner'];
const TEACHER = ['teacher'];
const OWNER_AND_TEACHER = ['owner', 'teacher'];
const WHOLE_CLASS = ['owner', 'classmate', 'teacher'];

/** The callers that may perform each operation; nobody where it is omitted. `list` is a query without a filter. */
const EXPECTED_CALLERS = {
  joinCode: { get: TEACHER },
  wrongCode: {},
  class: { get: WHOLE_CLASS },
  membership: { get: ['owner', 'kickedOwner', 'teacher'], list: TEACHER },
  nameReservation: {},
  student: { get: OWNER_AND_TEACHER, list: TEACHER, update: OWNER },
  hubPresence: { get: WHOLE_CLASS, create: TEACHER, update: TEACHER },
  otherPresence: {},
  directCommand: { get: OWNER_AND_TEACHER, list: TEACHER, create: TEACHER },
  broadcastCommand: { get: WHOLE_CLASS, list: TEACHER, create: TEACHER },
  ack: { get: OWNER_AND_TEACHER, list: TEACHER, create: OWNER, update: OWNER },
  studentMessage: { get: OWNER_AND_TEACHER, list: TEACHER, create: OWNER },
  teacherMessage: { get: OWNER_AND_TEACHER, list: TEACHER, create: TEACHER },
  link: { get: WHOLE_CLASS, list: WHOLE_CLASS, create: TEACHER, update: TEACHER, delete: TEACHER },
  transfer: { get: WHOLE_CLASS, list: WHOLE_CLASS, create: TEACHER, update: TEACHER, delete: TEACHER },
  frameStatus: { get: WHOLE_CLASS, list: WHOLE_CLASS, create: OWNER, update: OWNER, delete: OWNER },
  presentingChunk: { get: WHOLE_CLASS, list: OWNER_AND_TEACHER, create: OWNER, update: OWNER, delete: OWNER },
  demoChunk: { get: OWNER_AND_TEACHER, list: OWNER_AND_TEACHER, create: OWNER, update: OWNER, delete: OWNER },
  unknownClassDocument: {},
  unknownRootDocument: {},
};

function getDocumentRef(firestore, documentName, studentId) {
  return doc(firestore, createDocuments(studentId)[documentName].path);
}

function getTargetPaths(documentName) {
  return uniq(Object.values(CALLERS).map(({ targetId }) => createDocuments(targetId)[documentName].path));
}

function formatCallers(callerNames) {
  return callerNames.join(', ') || 'nobody';
}

describe.each(Object.keys(createDocuments()))('%s', (documentName) => {
  const expected = {
    get: [],
    list: [],
    create: [],
    update: [],
    delete: [],
    ...EXPECTED_CALLERS[documentName],
  };
  const paths = getTargetPaths(documentName);

  // Restoring the student documents resets the message rate limit.
  const restoreTargets = () => restoreDocuments(...paths, ...getTargetPaths('student'));
  const writeTarget = (firestore, studentId) =>
    writeDocument(firestore, createDocuments(studentId)[documentName]);

  it(`allows get by ${formatCallers(expected.get)}`, async () => {
    const callers = await getAllowedCallers((firestore, studentId) =>
      getDoc(getDocumentRef(firestore, documentName, studentId)),
    );

    expect(callers).toEqual(expected.get);
  });

  it(`allows list by ${formatCallers(expected.list)}`, async () => {
    const callers = await getAllowedCallers((firestore, studentId) =>
      getDocs(getDocumentRef(firestore, documentName, studentId).parent),
    );

    expect(callers).toEqual(expected.list);
  });

  describe('when it does not exist', () => {
    afterEach(restoreTargets);

    it(`allows create by ${formatCallers(expected.create)}`, async () => {
      const callers = await getAllowedCallers(writeTarget, () => deleteAsServer(...paths));

      expect(callers).toEqual(expected.create);
    });
  });

  it(`allows update by ${formatCallers(expected.update)}`, async () => {
    const callers = await getAllowedCallers(writeTarget, restoreTargets);

    expect(callers).toEqual(expected.update);
  });

  it(`allows delete by ${formatCallers(expected.delete)}`, async () => {
    const callers = await getAllowedCallers(
      (firestore, studentId) => deleteDoc(getDocumentRef(firestore, documentName, studentId)),
      restoreTargets,
    );

    expect(callers).toEqual(expected.delete);
  });
});
