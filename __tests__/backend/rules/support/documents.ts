import { doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { CLASS_ID } from './callers';

export const CLASS_PATH = `classes/${CLASS_ID}`;

export function getDateInHours(hourCount) {
  return new Date(Date.now() + hourCount * 3_600_000);
}

export function sendStudentMessage(messageRef, message, studentId) {
  return writeBatch(messageRef.firestore)
    .set(messageRef, message)
    .update(doc(messageRef.firestore, `${CLASS_PATH}/students/${studentId}`), {
      lastMessageAt: serverTimestamp(),
      lastMessageId: messageRef.id,
    })
    .commit();
}

/** A valid document for every path of the protocol. `write` replaces setDoc() where the app writes differently. */
export function createDocuments(studentId = 'owner') {
  const now = serverTimestamp();
  const expiresAt = getDateInHours(1);
  const command = { type: 'links_update', payload: {}, issuedAt: now, expiresAt };
  const message = { studentId, text: '我做完了', sentAt: now };
  const chunk = {
    requestId: 'request-1',
    sequenceNumber: 0,
    frameWidth: 640,
    frameHeight: 400,
    x: 320,
    y: 160,
    width: 320,
    height: 160,
    jpegBase64: '/9j/',
    expiresAt,
  };

  return {
    joinCode: { path: 'joinCodes/418203', data: { classId: CLASS_ID, teacherId: 'teacher' } },
    wrongCode: { path: 'wrongCodeCounters/counter-1/wrongCodes/code-1', data: { expiresAt } },
    class: {
      path: CLASS_PATH,
      data: { name: '七年甲班', teacherId: 'teacher', hubHost: '127.0.0.1', hubPort: 8765 },
    },
    membership: {
      path: `${CLASS_PATH}/memberships/${studentId}`,
      data: { role: 'student', status: 'active' },
    },
    nameReservation: { path: `${CLASS_PATH}/nameReservations/hash-${studentId}`, data: { studentId } },
    student: {
      path: `${CLASS_PATH}/students/${studentId}`,
      data: { name: '小明', lastSeenAt: now, lastMessageAt: null, lastMessageId: null },
    },
    hubPresence: { path: `${CLASS_PATH}/presence/hub`, data: { lastSeenAt: now } },
    otherPresence: { path: `${CLASS_PATH}/presence/other`, data: { lastSeenAt: now } },
    directCommand: {
      path: `${CLASS_PATH}/commands/to-${studentId}`,
      data: { ...command, recipientId: studentId },
    },
    broadcastCommand: { path: `${CLASS_PATH}/commands/to-all`, data: { ...command, recipientId: 'all' } },
    ack: {
      path: `${CLASS_PATH}/acks/to-all_${studentId}`,
      data: { commandId: 'to-all', studentId, status: 'received', updatedAt: now, expiresAt },
    },
    studentMessage: {
      path: `${CLASS_PATH}/messages/from-${studentId}`,
      data: { ...message, sender: 'student' },
      write: (messageRef, data) => sendStudentMessage(messageRef, data, studentId),
    },
    teacherMessage: {
      path: `${CLASS_PATH}/messages/to-${studentId}`,
      data: { ...message, sender: 'teacher' },
    },
    link: {
      path: `${CLASS_PATH}/links/link-1`,
      data: { title: '課程', url: 'https://example.test/', order: 0 },
    },
    transfer: {
      path: `${CLASS_PATH}/transfers/transfer-1`,
      data: {
        fileName: '講義.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 5_000_000,
        storagePath: `${CLASS_PATH}/transfers/transfer-1`,
      },
    },
    frameStatus: {
      path: `${CLASS_PATH}/frames/${studentId}`,
      data: { requestId: 'request-1', mode: 'presenting', updatedAt: now, expiresAt },
    },
    presentingChunk: {
      path: `${CLASS_PATH}/frames/${studentId}/chunks/0`,
      data: { ...chunk, mode: 'presenting' },
    },
    demoChunk: { path: `${CLASS_PATH}/frames/${studentId}/chunks/1`, data: { ...chunk, mode: 'demo' } },
    unknownClassDocument: { path: `${CLASS_PATH}/notes/${studentId}`, data: { studentId } },
    unknownRootDocument: { path: `users/${studentId}`, data: { role: 'teacher' } },
  };
}

export function writeDocument(firestore, { path, data, write = setDoc }, overrides = {}) {
  return write(doc(firestore, path), { ...data, ...overrides });
}
