import { collection, doc, serverTimestamp, setDoc, Timestamp, type Firestore } from 'firebase/firestore';
import { ALL_RECIPIENTS, type CaptureMode, type CommandBody } from '@protocol/commands';
import { COMMAND_TTL_MS } from '@protocol/limits';
import { getCollectionPath } from '@protocol/paths';

/** One presentation or demo. A presentation has one recipient, and a relay with the same `requestId`. */
export interface CaptureRequest {
  requestId: string;
  mode: CaptureMode;
  recipientIds: string[];
}

export interface CommandWriter {
  /** Resolves with the command id. `recipientId` defaults to every student. */
  sendCommand(body: CommandBody, recipientId?: string): Promise<string>;
  /** Sends `capture_start` to the student and `relay_start` to the class. */
  startPresenter(student: { studentId: string; name: string }): Promise<CaptureRequest>;
  /** Sends `capture_start` to each of `studentIds`, or one command to every student when omitted. */
  startDemo(studentIds?: string[]): Promise<CaptureRequest>;
  /** Stops a demo, or a presentation and its relay. */
  stopRequest(request: CaptureRequest): Promise<void>;
  kickStudent(studentId: string): Promise<void>;
}

export function createCommandWriter(firestore: Firestore, classId: string): CommandWriter {
  const commands = collection(firestore, getCollectionPath(classId, 'commands'));

  async function sendCommand(body: CommandBody, recipientId = ALL_RECIPIENTS): Promise<string> {
    const reference = doc(commands);
    await setDoc(reference, {
      ...body,
      recipientId,
      issuedAt: serverTimestamp(),
      expiresAt: Timestamp.fromMillis(Date.now() + COMMAND_TTL_MS),
    });
    return reference.id;
  }

  function createRequest(mode: CaptureMode, recipientIds: string[]): CaptureRequest {
    // A Firestore auto-id, because crypto.randomUUID() is undefined on an http page outside loopback.
    return { requestId: doc(commands).id, mode, recipientIds };
  }

  async function sendCaptureStart({ requestId, mode, recipientIds }: CaptureRequest): Promise<void> {
    const body: CommandBody = { type: 'capture_start', payload: { requestId, mode } };
    await Promise.all(recipientIds.map((recipientId) => sendCommand(body, recipientId)));
  }

  return {
    sendCommand,
    async startPresenter({ studentId, name }) {
      const request = createRequest('presenting', [studentId]);
      const payload = { requestId: request.requestId, presenterId: studentId, presenterName: name };
      // Both writes are queued at once, so the relay_stop of a declined request cannot precede relay_start.
      await Promise.all([sendCaptureStart(request), sendCommand({ type: 'relay_start', payload })]);
      return request;
    },
    async startDemo(studentIds = [ALL_RECIPIENTS]) {
      const request = createRequest('demo', studentIds);
      await sendCaptureStart(request);
      return request;
    },
    async stopRequest({ requestId, mode, recipientIds }) {
      const payload = { requestId };
      const writes = recipientIds.map((recipientId) =>
        sendCommand({ type: 'capture_stop', payload }, recipientId),
      );
      if (mode === 'presenting') writes.push(sendCommand({ type: 'relay_stop', payload }));
      await Promise.all(writes);
    },
    async kickStudent(studentId) {
      await sendCommand({ type: 'kick', payload: {} }, studentId);
    },
  };
}
