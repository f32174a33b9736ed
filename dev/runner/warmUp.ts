import { withTimeout } from 'es-toolkit';
import waitOn from 'wait-on';
import { EMULATOR_PROJECT_ID, type EmulatorAddress } from '@dev/emulators/ports';
import { createTestClass, type TestClass } from '@dev/hub/testClass';
import { callableSchemas, FUNCTIONS_REGION } from '@protocol/callables';
import { STARTUP_TIMEOUT_MS } from './supervisor';

function waitForFunctions({ host, ports }: EmulatorAddress): Promise<void> {
  return waitOn({
    resources: Object.keys(callableSchemas).map(
      (name) => `http-get://${host}:${ports.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`,
    ),
    // The emulator answers 404 until it has loaded a function, and a callable function answers GET with 400.
    validateStatus: (status) => status === 400,
    // Each overlapping request would start another runtime process.
    simultaneous: 1,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

async function callEveryFunction(testClass: TestClass): Promise<void> {
  const { session, teacher, classId, joinCode } = testClass;
  const joinSecret = crypto.randomUUID();
  // The roster's listeners start before the kick, because on the emulator a starting listener can miss a write.
  await new Promise((resolve) => teacher.observeRoster(resolve));
  await session.callFunction('findClass', { classId, joinCode });
  const { studentId } = await session.callFunction('joinClass', {
    classId,
    joinCode,
    name: 'warm-up',
    joinSecret,
  });
  await teacher.kickStudent(studentId);
  await teacher.waitForMembershipEnd(studentId);
  await Promise.all([teacher.rotateJoinCode(), session.callFunction('leaveClass', { classId, joinSecret })]);
}

/** Runs each function once in a temporary class, because a cold start can exceed the app's 5 s timeout. */
export async function warmUpFunctions(address: EmulatorAddress): Promise<void> {
  await waitForFunctions(address);
  const testClass = await createTestClass({ address });
  try {
    await withTimeout(() => callEveryFunction(testClass), STARTUP_TIMEOUT_MS);
  } finally {
    await testClass.dispose();
  }
}
