import { EMULATOR_PROJECT_ID, type EmulatorAddress } from './ports';

/** A login that exists only in the Auth emulator. */
export interface TeacherAccount {
  teacherId: string;
  email: string;
  password: string;
}

export function getTeacherAccount(teacherId: string): TeacherAccount {
  return { teacherId, email: `${teacherId}@tongchuang.test`, password: 'emulator-password' };
}

/** The teacher that the hub page signs in as by default. */
export const HUB_TEACHER_ID = 'hub-teacher';

async function postAdminRequest({ host, ports }: EmulatorAddress, path: string, body: object): Promise<void> {
  const url = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/${path}`;
  const response = await fetch(url, {
    method: 'POST',
    // The Auth emulator treats the token `owner` as an administrator.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}: ${responseText}`);
}

/**
 * Creates an account with the claim `role: 'teacher'`. Rejects when `teacherId` exists.
 * It uses the REST API because firebase-admin does not load under jest-expo.
 */
export async function seedTeacherAccount(
  address: EmulatorAddress,
  teacherId = `teacher-${crypto.randomUUID()}`,
): Promise<TeacherAccount> {
  const account = getTeacherAccount(teacherId);
  await postAdminRequest(address, 'accounts', {
    localId: teacherId,
    email: account.email,
    password: account.password,
  });
  await postAdminRequest(address, 'accounts:update', {
    localId: teacherId,
    customAttributes: JSON.stringify({ role: 'teacher' }),
  });
  return account;
}
