import { httpsCallable } from 'firebase/functions';
import { callFunction, getOutcome } from './support/callFunction';
import { createClassFixture, signInStudent } from './support/classFixture';

const CLASS_REQUEST = { name: '八年乙班', hubHost: '127.0.0.1', hubPort: 8765 };

let testClass;

beforeEach(async () => {
  testClass = await createClassFixture();
});

describe.each(['createClass', 'rotateJoinCode'])('authorization of %s', (functionName) => {
  it('refuses a signed-out caller', async () => {
    const call = callFunction(functionName, { ...CLASS_REQUEST, classId: testClass.classId });

    await expect(call).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
  });

  it('refuses a student', async () => {
    const { functions } = await signInStudent((await testClass.joinClass()).token);

    const call = httpsCallable(functions, functionName)({ ...CLASS_REQUEST, classId: testClass.classId });

    await expect(call).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });
});

describe('createClass', () => {
  function createClass(overrides = {}) {
    return testClass.session.callFunction('createClass', { ...CLASS_REQUEST, ...overrides });
  }

  it('returns a 6-digit join code', async () => {
    const { joinCode } = await createClass();

    expect(joinCode).toMatch(/^\d{6}$/);
  });

  it("adds the class to the caller's classes, with a normalized name and host", async () => {
    const { classId, joinCode } = await createClass({
      name: ' 八年乙班 ',
      hubHost: 'LocalHost',
      teacherId: 'other',
    });

    expect(await testClass.session.listClasses()).toContainEqual({
      classId,
      joinCode,
      className: '八年乙班',
      hubHost: 'localhost',
      hubPort: 8765,
    });
  });

  it.each([{ name: ' ' }, { hubHost: '' }, { hubPort: 65_536 }])(
    'refuses %j with invalid_request',
    async (overrides) => {
      expect(await getOutcome(createClass(overrides))).toBe('invalid_request');
    },
  );
});

describe('rotateJoinCode', () => {
  it('invalidates the old code', async () => {
    await testClass.teacher.rotateJoinCode();

    expect(await getOutcome(testClass.joinClass({ joinCode: testClass.joinCode }))).toBe('invalid_code');
  });

  it('returns a code that admits a student', async () => {
    const joinCode = await testClass.teacher.rotateJoinCode();

    expect(await getOutcome(testClass.joinClass({ joinCode }))).toBe('accepted');
  });

  it("refuses another teacher's class", async () => {
    const { classId } = await createClassFixture();

    const call = testClass.session.callFunction('rotateJoinCode', { classId });

    await expect(call).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  it('refuses an unknown class', async () => {
    const call = testClass.session.callFunction('rotateJoinCode', { classId: 'unknown-class' });

    await expect(call).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });
});
