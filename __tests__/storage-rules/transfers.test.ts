import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import {
  deleteObject,
  getDownloadURL,
  listAll,
  ref,
  updateMetadata,
  uploadBytes,
  uploadBytesResumable,
} from 'firebase/storage';
import { without } from 'es-toolkit';
import {
  CALLER_DOCUMENTS,
  CALLERS,
  CLASS_ID,
  createCallerContext,
} from '@tests/backend/rules/support/callers';

const TRANSFERS_PATH = `classes/${CLASS_ID}/transfers`;
const CONTENT = new Uint8Array([1, 2, 3]);
const CALLER_NAMES = Object.keys(CALLERS);
const READER_NAMES = ['owner', 'classmate', 'teacher'];

let environment;
let existingPath;

function getObjectRef(callerName, path) {
  return ref(createCallerContext(environment, CALLERS[callerName]).storage(), path);
}

function createTransferPath() {
  return `${TRANSFERS_PATH}/${randomUUID()}`;
}

beforeAll(async () => {
  // `firebase emulators:exec` loads storage.rules and sets the project id and addresses in the environment.
  environment = await initializeTestEnvironment({});
  await environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    return Promise.all(
      Object.entries(CALLER_DOCUMENTS).map(([path, data]) => setDoc(doc(firestore, path), data)),
    );
  });
});

beforeEach(async () => {
  existingPath = createTransferPath();
  await environment.withSecurityRulesDisabled((context) =>
    uploadBytes(ref(context.storage(), existingPath), CONTENT),
  );
});

afterAll(() => environment.cleanup());

describe('read', () => {
  it.each(READER_NAMES)('allows a download by %s', async (callerName) => {
    await assertSucceeds(getDownloadURL(getObjectRef(callerName, existingPath)));
  });

  it.each(without(CALLER_NAMES, ...READER_NAMES))('denies a download by %s', async (callerName) => {
    await assertFails(getDownloadURL(getObjectRef(callerName, existingPath)));
  });

  it.each(CALLER_NAMES)('denies a listing by %s', async (callerName) => {
    await assertFails(listAll(getObjectRef(callerName, TRANSFERS_PATH)));
  });
});

describe('create', () => {
  it('allows an upload by the teacher', async () => {
    await assertSucceeds(uploadBytes(getObjectRef('teacher', createTransferPath()), CONTENT));
  });

  it.each(without(CALLER_NAMES, 'teacher'))('denies an upload by %s', async (callerName) => {
    await assertFails(uploadBytes(getObjectRef(callerName, createTransferPath()), CONTENT));
  });

  it('denies an upload above 200 MB', async () => {
    const content = new Uint8Array(200 * 1024 * 1024 + 1);

    await assertFails(uploadBytesResumable(getObjectRef('teacher', createTransferPath()), content));
  });

  it('denies an upload outside transfers', async () => {
    await assertFails(uploadBytes(getObjectRef('teacher', `classes/${CLASS_ID}/notes/note-1`), CONTENT));
  });
});

describe('update', () => {
  it.each(CALLER_NAMES)('denies an overwrite by %s', async (callerName) => {
    await assertFails(uploadBytes(getObjectRef(callerName, existingPath), CONTENT));
  });

  it.each(CALLER_NAMES)('denies a metadata update by %s', async (callerName) => {
    await assertFails(updateMetadata(getObjectRef(callerName, existingPath), { contentType: 'text/html' }));
  });
});

describe('delete', () => {
  it('allows a delete by the teacher', async () => {
    await assertSucceeds(deleteObject(getObjectRef('teacher', existingPath)));
  });

  it.each(without(CALLER_NAMES, 'teacher'))('denies a delete by %s', async (callerName) => {
    await assertFails(deleteObject(getObjectRef(callerName, existingPath)));
  });
});
