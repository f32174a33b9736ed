import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { deleteDoc, doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { TEST_PORTS } from '@dev/emulators/ports';
import { CALLER_DOCUMENTS, CALLERS, createCallerContext } from './callers';
import { createDocuments } from './documents';

/** Resolves to false on permission-denied, and rejects on any other error. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

function createSeedData() {
  const documents = Object.values(CALLERS).flatMap(({ targetId }) =>
    Object.values(createDocuments(targetId)),
  );
  return { ...Object.fromEntries(documents.map(({ path, data }) => [path, data])), ...CALLER_DOCUMENTS };
}

/** Registers hooks that give the test file a project of its own, seeded once with every document. */
export function setUpRulesEnvironment() {
  let environment;
  let clients;

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: '127.0.0.1',
        port: TEST_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    clients = mapValues(CALLERS, (caller) => createCallerContext(environment, caller).firestore());
    await setAsServer(createSeedData());
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  function getClient(callerName) {
    return clients[callerName];
  }

  function setAsServer(dataByPath) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(dataByPath)) batch.set(doc(firestore, path), data);
      return batch.commit();
    });
  }

  function deleteAsServer(...paths) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      return Promise.all(paths.map((path) => deleteDoc(doc(firestore, path))));
    });
  }

  function restoreDocuments(...paths) {
    const seedData = createSeedData();
    return setAsServer(Object.fromEntries(paths.map((path) => [path, seedData[path]])));
  }

  /** Runs `operation` as every caller. `resetData` runs first, and again after each allowed operation. */
  async function getAllowedCallers(operation, resetData = async () => {}) {
    const allowedCallers = [];
    await resetData();
    for (const [callerName, { targetId }] of Object.entries(CALLERS)) {
      if (await isAllowed(operation(clients[callerName], targetId))) {
        allowedCallers.push(callerName);
        await resetData();
      }
    }
    return allowedCallers;
  }

  return { getClient, setAsServer, deleteAsServer, restoreDocuments, getAllowedCallers };
}
