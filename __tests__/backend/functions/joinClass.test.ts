import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { adminAuth } from './support/adminApp';
import { getOutcome } from './support/callFunction';
import { createClassFixture, signInStudent } from './support/classFixture';

let testClass;

beforeEach(async () => {
  testClass = await createClassFixture();
});

describe('a first join', () => {
  it('returns a token with the student id, role and class', async () => {
    const { token, studentId } = await testClass.joinClass({ role: 'teacher' });

    const { auth } = await signInStudent(token);
    const { claims } = await auth.currentUser.getIdTokenResult();

    expect(claims).toMatchObject({ sub: studentId, role: 'student', classId: testClass.classId });
  });

  it('creates the Auth user before sign-in', async () => {
    const { studentId } = await testClass.joinClass();

    await expect(adminAuth.getUser(studentId)).resolves.toMatchObject({ uid: studentId });
  });

  it('creates the documents that the rules need for a first message', async () => {
    const { token, studentId } = await testClass.joinClass();
    const firestore = (await signInStudent(token)).createFirestore();
    const classRef = doc(firestore, 'classes', testClass.classId);

    await writeBatch(firestore)
      .set(doc(classRef, 'messages/first'), {
        studentId,
        sender: 'student',
        text: '我要舉手',
        sentAt: serverTimestamp(),
      })
      .update(doc(classRef, 'students', studentId), {
        lastMessageAt: serverTimestamp(),
        lastMessageId: 'first',
      })
      .commit();

    expect(await testClass.readField('messages/first', 'text')).toBe('我要舉手');
  });

  it('stores the name trimmed and otherwise as typed', async () => {
    const { studentId } = await testClass.joinClass({ name: '\u3000Ａｍｙ/陳 ' });

    expect(await testClass.readField(`students/${studentId}`, 'name')).toBe('Ａｍｙ/陳');
  });

  it("refuses another class's join code with invalid_code", async () => {
    const { joinCode } = await createClassFixture();

    expect(await getOutcome(testClass.joinClass({ joinCode }))).toBe('invalid_code');
  });

  it('refuses with hub_offline when the hub has stopped', async () => {
    await testClass.stopHub();

    expect(await getOutcome(testClass.joinClass())).toBe('hub_offline');
  });

  it.each([
    ['an invisible name', ' \u200B'],
    ['21 characters', '明'.repeat(21)],
    ['a bidirectional override', '小\u202E明'],
  ])('refuses %s with invalid_name', async (_description, name) => {
    expect(await getOutcome(testClass.joinClass({ name }))).toBe('invalid_name');
  });
});

describe('name uniqueness', () => {
  it.each(['Amy', ' amy ', 'Ａｍｙ'])('refuses "%s" with name_taken after Amy joined', async (name) => {
    await testClass.joinClass({ name: 'Amy' });

    expect(await getOutcome(testClass.joinClass({ name }))).toBe('name_taken');
  });

  it('accepts a name that is taken in another class', async () => {
    const otherClass = await createClassFixture();
    await otherClass.joinClass({ name: '小明' });

    expect(await getOutcome(testClass.joinClass({ name: '小明' }))).toBe('accepted');
  });

  it('keeps the name of a student who has been idle for 9 minutes', async () => {
    const { studentId } = await testClass.joinClass();
    await testClass.setIdleMinutes(studentId, 9);

    expect(await getOutcome(testClass.joinClass())).toBe('name_taken');
  });

  it('gives a new id to the student who takes over a name after 10 idle minutes', async () => {
    const { studentId } = await testClass.joinClass();
    await testClass.setIdleMinutes(studentId, 10);

    const newStudent = await testClass.joinClass();

    expect(newStudent.studentId).not.toBe(studentId);
  });

  it('keeps a name reserved when the replaced student leaves afterwards', async () => {
    const { studentId, joinSecret } = await testClass.joinClass();
    await testClass.setIdleMinutes(studentId, 10);
    await testClass.joinClass();

    await testClass.leaveClass(joinSecret);

    expect(await getOutcome(testClass.joinClass())).toBe('name_taken');
  });
});

describe('a retry with the same joinSecret', () => {
  it.each([
    ['nothing has changed', async () => {}],
    ['the join code was rotated', () => testClass.teacher.rotateJoinCode()],
    ['the hub has stopped', () => testClass.stopHub()],
    ['the class is full', () => testClass.seedStudents(200)],
    ['the student was idle for 70 minutes', (studentId) => testClass.setIdleMinutes(studentId, 70)],
  ])('returns the same student when %s', async (_description, changeClass) => {
    const { studentId, joinSecret } = await testClass.joinClass();
    await changeClass(studentId);

    const retry = await testClass.joinClass({ joinSecret });

    expect(retry.studentId).toBe(studentId);
  });

  it('keeps the first name', async () => {
    const { studentId, joinSecret } = await testClass.joinClass({ name: '小明' });

    await testClass.joinClass({ joinSecret, name: '小華' });

    expect(await testClass.readField(`students/${studentId}`, 'name')).toBe('小明');
  });
});

describe('a class with 200 students', () => {
  let lastStudent;

  beforeEach(async () => {
    await testClass.seedStudents(199);
    lastStudent = await testClass.joinClass({ name: '小華' });
  });

  it('refuses another student with class_full', async () => {
    expect(await getOutcome(testClass.joinClass())).toBe('class_full');
  });

  it('accepts another student after one has been idle for 10 minutes', async () => {
    await testClass.setIdleMinutes(lastStudent.studentId, 10);

    expect(await getOutcome(testClass.joinClass())).toBe('accepted');
  });

  it('accepts another student after one has left', async () => {
    await testClass.leaveClass(lastStudent.joinSecret);

    expect(await getOutcome(testClass.joinClass())).toBe('accepted');
  });
});
