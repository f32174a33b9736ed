import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { EMULATOR_PROJECT_ID } from '@dev/emulators/ports';
import { adminAuth, EMULATOR_ENVIRONMENT } from './support/adminApp';

function runScript(...scriptArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/grantTeacherRole.ts', ...scriptArguments],
    {
      env: { ...process.env, ...EMULATOR_ENVIRONMENT },
    },
  );
}

it("adds the teacher role to the account's claims", async () => {
  const { uid, email } = await adminAuth.createUser({ email: `${randomUUID()}@tongchuang.test` });
  await adminAuth.setCustomUserClaims(uid, { school: 'school-1' });

  await runScript('--project', EMULATOR_PROJECT_ID, '--email', email);

  expect((await adminAuth.getUser(uid)).customClaims).toEqual({ school: 'school-1', role: 'teacher' });
});

it('fails for an email without an account', async () => {
  const execution = runScript('--project', EMULATOR_PROJECT_ID, '--email', 'unknown@tongchuang.test');

  await expect(execution).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no user record'),
  });
});

it('prints the usage when an option is missing', async () => {
  await expect(runScript()).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('Usage:') });
});
