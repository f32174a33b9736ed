import { LOOPBACK_HOST, type EmulatorAddress } from '@dev/emulators/ports';
import { HUB_TEACHER_ID, seedTeacherAccount } from '@dev/emulators/teacherAccount';
import { signInTeacher, type TeacherClass } from '@dev/hub/client/teacherSession';
import { SAMPLE_CLASS_NAME } from '@dev/hub/testClass';

/** Creates the teacher and the class that the hub page opens by default. */
export async function seedHubClass(address: EmulatorAddress): Promise<TeacherClass> {
  const session = await signInTeacher(address, await seedTeacherAccount(address, HUB_TEACHER_ID));
  try {
    return await session.createClass({
      name: SAMPLE_CLASS_NAME,
      hubHost: LOOPBACK_HOST,
      hubPort: address.ports.hub,
    });
  } finally {
    await session.dispose();
  }
}
