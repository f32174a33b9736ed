export const CLASS_ID = 'class-1';
const OTHER_CLASS_ID = 'class-2';

const STUDENT_CLAIMS = { role: 'student', classId: CLASS_ID };
const OTHER_CLASS_CLAIMS = { role: 'student', classId: OTHER_CLASS_ID };
const TEACHER_CLAIMS = { role: 'teacher' };

/** Each caller operates on the documents of the student `targetId` in the class CLASS_ID. */
export const CALLERS = {
  owner: { uid: 'owner', claims: STUDENT_CLAIMS, targetId: 'owner' },
  classmate: { uid: 'classmate', claims: STUDENT_CLAIMS, targetId: 'owner' },
  kickedOwner: { uid: 'kicked', claims: STUDENT_CLAIMS, targetId: 'kicked' },
  otherClassStudent: { uid: 'other-student', claims: OTHER_CLASS_CLAIMS, targetId: 'owner' },
  otherClassOwner: { uid: 'other-student', claims: OTHER_CLASS_CLAIMS, targetId: 'other-student' },
  teacher: { uid: 'teacher', claims: TEACHER_CLAIMS, targetId: 'owner' },
  teacherWithoutRole: { uid: 'teacher', claims: {}, targetId: 'owner' },
  otherTeacher: { uid: 'other-teacher', claims: TEACHER_CLAIMS, targetId: 'owner' },
  signedOut: { uid: null, targetId: 'owner' },
};

/** The documents that the rules look up to authorize CALLERS, by path. */
export const CALLER_DOCUMENTS = {
  [`classes/${CLASS_ID}`]: { teacherId: 'teacher' },
  [`classes/${CLASS_ID}/memberships/owner`]: { role: 'student', status: 'active' },
  [`classes/${CLASS_ID}/memberships/classmate`]: { role: 'student', status: 'active' },
  [`classes/${CLASS_ID}/memberships/kicked`]: { role: 'student', status: 'kicked' },
  [`classes/${OTHER_CLASS_ID}`]: { teacherId: 'other-teacher' },
  [`classes/${OTHER_CLASS_ID}/memberships/other-student`]: { role: 'student', status: 'active' },
};

export function createCallerContext(environment, { uid, claims }) {
  return uid ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext();
}
