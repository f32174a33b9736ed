import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { TEST_EMULATORS } from '@dev/emulators/ports';
import { createTestClass } from '@dev/hub/testClass';
import { addCleanup } from '@tests/support/cleanup';
import { adminFirestore } from './adminApp';
import { callFunction } from './callFunction';

export async function signInStudent(token) {
  const client = createEmulatorClient(TEST_EMULATORS);
  addCleanup(() => deleteApp(client.app));
  await signInWithCustomToken(client.auth, token);
  return client;
}

/** A class with a running hub for one test. Its helpers take paths relative to the class and bypass the rules. */
export async function createClassFixture() {
  const testClass = await createTestClass({ name: '七年甲班' });
  addCleanup(testClass.dispose);
  const { classId, joinCode } = testClass;

  function getRef(path) {
    return adminFirestore.doc(`classes/${classId}/${path}`);
  }

  function createJoinRequest(overrides = {}) {
    return { classId, joinCode, name: '小明', joinSecret: randomUUID(), ...overrides };
  }

  return {
    ...testClass,
    createJoinRequest,

    async joinClass(overrides = {}, options = {}) {
      const request = createJoinRequest(overrides);
      return { ...(await callFunction('joinClass', request, options)), joinSecret: request.joinSecret };
    },

    leaveClass: (joinSecret) => callFunction('leaveClass', { classId, joinSecret }),

    async readField(path, fieldName) {
      return (await getRef(path).get()).get(fieldName);
    },

    async listIds(collectionPath) {
      const { docs } = await adminFirestore.collection(`classes/${classId}/${collectionPath}`).get();
      return docs.map(({ id }) => id);
    },

    async stopHub(presenceAgeMs = 16_000) {
      testClass.teacher.stopPresence();
      await getRef('presence/hub').set({ lastSeenAt: new Date(Date.now() - presenceAgeMs) });
    },

    setIdleMinutes: (studentId, minuteCount) =>
      getRef(`students/${studentId}`).update({ lastSeenAt: new Date(Date.now() - minuteCount * 60_000) }),

    seedStudents(studentCount) {
      const batch = adminFirestore.batch();
      for (const index of range(studentCount)) {
        batch.set(getRef(`memberships/seeded-${index}`), { role: 'student', status: 'active' });
        batch.set(getRef(`students/seeded-${index}`), { name: `學生${index}`, lastSeenAt: new Date() });
      }
      return batch.commit();
    },

    seedFrame(studentId) {
      const batch = adminFirestore.batch().set(getRef(`frames/${studentId}`), { mode: 'demo' });
      for (const index of range(20)) {
        batch.set(getRef(`frames/${studentId}/chunks/${index}`), { mode: 'demo' });
      }
      return batch.commit();
    },
  };
}
