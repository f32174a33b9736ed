import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { HEARTBEAT_INTERVAL_MS } from '@protocol/limits';
import { getHubPresencePath } from '@protocol/paths';
import { createClassObserver, type ClassObserver } from './classObserver';
import { createCommandWriter, type CommandWriter } from './commandWriter';
import { createContentWriter, type ContentWriter } from './contentWriter';
import type { TeacherSession } from './teacherSession';

/** Everything that the teacher's app does in one class. */
export interface TeacherClient extends CommandWriter, ContentWriter, ClassObserver {
  /** Resolves when the first heartbeat is stored. */
  startPresence(): Promise<void>;
  stopPresence(): void;
  /** Resolves with the new join code. */
  rotateJoinCode(): Promise<string>;
}

export interface TeacherClientOptions {
  /** Receives the errors of listeners and periodic heartbeats. */
  onError(error: unknown): void;
  /** Calls `callback` every `intervalMs` until the returned function is called. Defaults to setInterval(). */
  startTimer?(callback: () => void, intervalMs: number): () => void;
}

function startIntervalTimer(callback: () => void, intervalMs: number): () => void {
  const timerId = setInterval(callback, intervalMs);
  return () => clearInterval(timerId);
}

export function createTeacherClient(
  session: TeacherSession,
  classId: string,
  { onError, startTimer = startIntervalTimer }: TeacherClientOptions,
): TeacherClient {
  const { firestore } = session;
  const commandWriter = createCommandWriter(firestore, classId);
  let stopPresenceTimer: (() => void) | undefined;

  function writePresence(): Promise<void> {
    return setDoc(doc(firestore, getHubPresencePath(classId)), { lastSeenAt: serverTimestamp() });
  }

  function stopPresence(): void {
    stopPresenceTimer?.();
    stopPresenceTimer = undefined;
  }

  return {
    ...commandWriter,
    ...createContentWriter(session, classId, commandWriter.sendCommand),
    ...createClassObserver(firestore, classId, onError),
    startPresence() {
      stopPresence();
      stopPresenceTimer = startTimer(() => writePresence().catch(onError), HEARTBEAT_INTERVAL_MS);
      return writePresence();
    },
    stopPresence,
    async rotateJoinCode() {
      const { joinCode } = await session.callFunction('rotateJoinCode', { classId });
      return joinCode;
    },
  };
}
