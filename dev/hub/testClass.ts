import { LOOPBACK_HOST, TEST_EMULATORS, type EmulatorAddress } from '@dev/emulators/ports';
import { seedTeacherAccount } from '@dev/emulators/teacherAccount';
import { formatClassCode } from '@protocol/classCode';
import { createTeacherClient, type TeacherClient } from './client/teacherClient';
import { signInTeacher, type TeacherClass, type TeacherSession } from './client/teacherSession';

export const SAMPLE_CLASS_NAME = '七年甲班 數學';

export interface TestClass extends TeacherClass {
  qrText: string;
  teacher: TeacherClient;
  /** For writes that `teacher` has no method for. */
  session: TeacherSession;
  /** Opens this class in the hub page. */
  hubUrl: string;
  /** Stops the presence heartbeat and every listener. */
  dispose(): Promise<void>;
}

interface TestClassOptions {
  name?: string;
  address?: EmulatorAddress;
}

/** Creates a teacher and a class that no other test shares, and starts the presence heartbeat. */
export async function createTestClass({
  name = SAMPLE_CLASS_NAME,
  address = TEST_EMULATORS,
}: TestClassOptions = {}): Promise<TestClass> {
  const account = await seedTeacherAccount(address);
  const session = await signInTeacher(address, account);
  const teacherClass = await session.createClass({
    name,
    hubHost: LOOPBACK_HOST,
    hubPort: address.ports.hub,
  });
  let isDisposed = false;
  const teacher = createTeacherClient(session, teacherClass.classId, {
    onError(error) {
      // Firestore fails every open listener with `aborted` when it terminates.
      if (!isDisposed) console.error(error);
    },
  });
  await teacher.startPresence();

  return {
    ...teacherClass,
    qrText: formatClassCode(teacherClass),
    teacher,
    session,
    hubUrl: `http://${address.host}:${address.ports.hub}/?teacher=${account.teacherId}`,
    async dispose() {
      isDisposed = true;
      teacher.stopPresence();
      await session.dispose();
    },
  };
}
