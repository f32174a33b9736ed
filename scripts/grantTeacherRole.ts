import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

const USAGE = 'Usage: npm run grant-teacher-role -- --project <projectId> --email <email>';

async function grantTeacherRole(): Promise<void> {
  const { values } = parseArgs({ options: { project: { type: 'string' }, email: { type: 'string' } } });
  const { project: projectId, email } = values;
  if (!projectId || !email) throw new Error(USAGE);

  const auth = getAuth(initializeApp({ projectId }));
  const user = await auth.getUserByEmail(email);
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, role: 'teacher' });
  console.log(`Granted role=teacher to ${email} (uid=${user.uid}). It applies from the next ID token.`);
}

grantTeacherRole().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
