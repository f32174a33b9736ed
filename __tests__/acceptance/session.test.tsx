import { screen, waitFor } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  addDoc,
  collection,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, TEST_PORTS } from '@dev/emulators/ports';
import { addCleanup } from '@tests/support/cleanup';
import { forceQuitAndReopen, renderEmulatorApp, renderJoinedApp } from '@tests/support/emulatorApp';
import { pressButton } from '@tests/support/renderApp';

/** The emulator's owner token bypasses the rules. */
function createOwnerFirestore() {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, crypto.randomUUID());
  addCleanup(() => deleteApp(app));
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, TEST_PORTS.firestore, { mockUserToken: 'owner' });
  return firestore;
}

function writeCommandWithoutRules(classId, fields) {
  return addDoc(collection(createOwnerFirestore(), `classes/${classId}/commands`), {
    recipientId: 'all',
    issuedAt: serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + 600_000),
    ...fields,
  });
}

it('resumes heartbeats as the same student after a force-quit', async () => {
  const app = await renderJoinedApp();
  const quitAt = Date.now();

  await forceQuitAndReopen(app);

  await screen.findByText('已連線');
  await waitFor(() => expect(app.getRoster()[0].lastSeenAt).toBeGreaterThan(quitAt));
  expect(app.getRoster()).toMatchObject([{ studentId: app.student.studentId, status: 'active' }]);
});

it('returns to the Join screen with a notice after a kick', async () => {
  const { teacher, student } = await renderJoinedApp();

  await teacher.kickStudent(student.studentId);

  expect(await screen.findByText('老師已將你移出課堂')).toBeOnTheScreen();
});

it('shows the replaced notice when the membership was replaced while the app was closed', async () => {
  const { view, device, classId, student } = await renderJoinedApp();
  view.unmount();
  await updateDoc(doc(createOwnerFirestore(), `classes/${classId}/memberships/${student.studentId}`), {
    status: 'replaced',
  });

  await renderEmulatorApp({ device });

  expect(await screen.findByText('你的名字已在另一台平板上加入課堂')).toBeOnTheScreen();
});

it('ends the membership on the server after leaving', async () => {
  const { getRoster } = await renderJoinedApp();

  await pressButton('離開課堂');
  await pressButton('離開');

  await waitFor(() => expect(getRoster()).toMatchObject([{ status: 'left' }]));
});

it.each([
  { kind: 'an unknown', fields: { type: 'lock_screen', payload: {} } },
  { kind: 'a malformed', fields: { type: 'capture_start', payload: { mode: 7 } } },
])('reports $kind command and handles the next one', async ({ fields }) => {
  const reportError = jest.fn();
  const { teacher, classId } = await renderJoinedApp({ reportError });

  await writeCommandWithoutRules(classId, fields);
  await teacher.startDemo();

  expect(await screen.findByRole('button', { name: '開始分享' })).toBeOnTheScreen();
  expect(reportError.mock.calls).toMatchObject([['hub.parse', { name: 'ZodError' }]]);
});

it('ignores an expired command', async () => {
  const { teacher, classId, getAckStatuses } = await renderJoinedApp();

  await writeCommandWithoutRules(classId, {
    type: 'capture_start',
    payload: { requestId: 'expired', mode: 'demo' },
    expiresAt: Timestamp.fromMillis(0),
  });
  await teacher.publishLinks([]);

  await waitFor(() => expect(getAckStatuses()).toEqual(['received']));
  expect(screen.queryByRole('button', { name: '開始分享' })).toBeNull();
});
