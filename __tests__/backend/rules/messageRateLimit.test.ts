import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { deleteField, doc, getDoc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { CLASS_PATH, createDocuments, getDateInHours, sendStudentMessage } from './support/documents';
import { isAllowed, setUpRulesEnvironment } from './support/rulesEnvironment';

const { getClient, restoreDocuments, setAsServer } = setUpRulesEnvironment();
const { student, studentMessage } = createDocuments();

function getStudentRef() {
  return doc(getClient('owner'), student.path);
}

function createMessageRef() {
  return doc(getClient('owner'), `${CLASS_PATH}/messages/${randomUUID()}`);
}

function isMessageAllowed(messageRef = createMessageRef()) {
  return isAllowed(sendStudentMessage(messageRef, studentMessage.data, 'owner'));
}

function setLastMessage(lastMessageAt, lastMessageId = 'previous') {
  return setAsServer({ [student.path]: { ...student.data, lastMessageAt, lastMessageId } });
}

/** Retries one message until the rules allow it, and returns its server time in milliseconds. */
async function sendMessageUntilAllowed() {
  const messageRef = createMessageRef();
  let isSent = false;
  while (!isSent) isSent = await isMessageAllowed(messageRef);
  return (await getDoc(messageRef)).get('sentAt').toMillis();
}

beforeEach(() => restoreDocuments(student.path));

it('stores two messages at least 2 s apart, however fast the sender retries', async () => {
  const firstSentAt = await sendMessageUntilAllowed();
  const secondSentAt = await sendMessageUntilAllowed();

  expect(secondSentAt - firstSentAt).toBeGreaterThanOrEqual(2_000);
});

it('allows a message 2 s after the previous one', async () => {
  await setLastMessage(new Date(Date.now() - 2_000));

  expect(await isMessageAllowed()).toBe(true);
});

it('denies a message without the update of the student document', async () => {
  expect(await isAllowed(setDoc(createMessageRef(), studentMessage.data))).toBe(false);
});

it('denies a message whose lastMessageId was set by an earlier write', async () => {
  const messageRef = createMessageRef();
  await setLastMessage(getDateInHours(-1), messageRef.id);

  expect(await isAllowed(setDoc(messageRef, studentMessage.data))).toBe(false);
});

it('denies three messages in one batch', async () => {
  const messageRefs = range(3).map(createMessageRef);
  const batch = writeBatch(getClient('owner'));
  for (const messageRef of messageRefs) batch.set(messageRef, studentMessage.data);
  batch.update(getStudentRef(), { lastMessageAt: serverTimestamp(), lastMessageId: messageRefs[0].id });

  expect(await isAllowed(batch.commit())).toBe(false);
});

it.each([
  ['backdating', getDateInHours(-1)],
  ['clearing', null],
  ['deleting', deleteField()],
])('denies %s lastMessageAt', async (_description, lastMessageAt) => {
  await setLastMessage(new Date(Date.now() - 2_000));

  expect(await isAllowed(updateDoc(getStudentRef(), { lastMessageAt }))).toBe(false);
});

it('denies a name change in the rate limit update', async () => {
  const update = { lastMessageAt: serverTimestamp(), lastMessageId: 'message-1', name: '老師' };

  expect(await isAllowed(updateDoc(getStudentRef(), update))).toBe(false);
});

it('allows a heartbeat directly after a message', async () => {
  await setLastMessage(new Date());

  expect(await isAllowed(updateDoc(getStudentRef(), { lastSeenAt: serverTimestamp() }))).toBe(true);
});
