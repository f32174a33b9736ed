import { callFunction, getOutcome } from './support/callFunction';
import { createClassFixture } from './support/classFixture';

let testClass;

beforeEach(async () => {
  testClass = await createClassFixture();
});

function findClass(request) {
  return callFunction('findClass', { joinCode: testClass.joinCode, ...request });
}

it('returns the class for its id and join code', async () => {
  const response = await findClass({ classId: testClass.classId });

  expect(response).toEqual({
    classId: testClass.classId,
    className: '七年甲班',
    hubHost: '127.0.0.1',
    hubPort: 18765,
  });
});

it.each(['127.0.0.1', ' http://127。0。0。1:8765/ '])(
  'returns the class for the host "%s"',
  async (hubHost) => {
    const { classId } = await findClass({ hubHost });

    expect(classId).toBe(testClass.classId);
  },
);

it.each([{ classId: 'other-class' }, { hubHost: 'localhost' }])(
  'refuses the join code with %j as invalid_code',
  async (request) => {
    expect(await getOutcome(findClass(request))).toBe('invalid_code');
  },
);

it('refuses with hub_offline when the hub presence is older than 15 s', async () => {
  await testClass.stopHub(16_000);

  expect(await getOutcome(findClass({ classId: testClass.classId }))).toBe('hub_offline');
});

it('refuses with hub_offline when the hub has never run', async () => {
  const { classId, joinCode } = await testClass.session.createClass({
    name: '七年乙班',
    hubHost: '127.0.0.1',
    hubPort: 8765,
  });

  expect(await getOutcome(findClass({ classId, joinCode }))).toBe('hub_offline');
});
