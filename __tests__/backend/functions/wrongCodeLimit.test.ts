import { range } from 'es-toolkit';
import { getWrongCodesPath } from '@protocol/paths';
import { getWrongCodeCounterId } from '../../../functions/src/shared/documentIds';
import { adminFirestore } from './support/adminApp';
import { callFunction, createClientAddress, getOutcome } from './support/callFunction';
import { createClassFixture } from './support/classFixture';

let testClass;
let clientAddress;

beforeEach(async () => {
  testClass = await createClassFixture();
  clientAddress = createClientAddress();
});

function getWrongCode() {
  return testClass.joinCode === '000000' ? '000001' : '000000';
}

function seedWrongCodes({ count, classId = testClass.classId, expiresAt = new Date(Date.now() + 600_000) }) {
  const path = getWrongCodesPath(getWrongCodeCounterId(clientAddress, classId));
  const batch = adminFirestore.batch();
  for (const index of range(count)) batch.create(adminFirestore.doc(`${path}/${index}`), { expiresAt });
  return batch.commit();
}

function findClassById({
  classId = testClass.classId,
  joinCode = testClass.joinCode,
  forwardedFor = clientAddress,
} = {}) {
  return getOutcome(callFunction('findClass', { classId, joinCode }, { forwardedFor }));
}

function findClassByHost(hubHost) {
  return getOutcome(
    callFunction('findClass', { hubHost, joinCode: testClass.joinCode }, { forwardedFor: clientAddress }),
  );
}

function joinClass(overrides = {}) {
  return getOutcome(testClass.joinClass(overrides, { forwardedFor: clientAddress }));
}

describe('after 99 wrong codes', () => {
  beforeEach(() => seedWrongCodes({ count: 99 }));

  it.each([
    ['findClass', findClassById],
    ['joinClass', joinClass],
  ])(
    '%s checks the 100th code and refuses the 101st with rate_limited',
    async (_functionName, submitCode) => {
      const joinCode = getWrongCode();

      const outcomes = [await submitCode({ joinCode }), await submitCode({ joinCode })];

      expect(outcomes).toEqual(['invalid_code', 'rate_limited']);
    },
  );

  it('does not count correct codes', async () => {
    const outcomes = [await findClassById(), await joinClass(), await findClassById()];

    expect(outcomes).toEqual(['accepted', 'accepted', 'accepted']);
  });
});

describe('after 100 wrong codes', () => {
  beforeEach(() => seedWrongCodes({ count: 100 }));

  it('refuses the correct code too', async () => {
    expect(await findClassById()).toBe('rate_limited');
  });

  it('ignores an X-Forwarded-For entry that the caller added', async () => {
    expect(await findClassById({ forwardedFor: `${createClientAddress()}, ${clientAddress}` })).toBe(
      'rate_limited',
    );
  });

  it('accepts another client address', async () => {
    expect(await findClassById({ forwardedFor: createClientAddress() })).toBe('accepted');
  });

  it('accepts another class from the same address', async () => {
    const { classId, joinCode } = await createClassFixture();

    expect(await findClassById({ classId, joinCode })).toBe('accepted');
  });

  it('accepts the joinSecret of an existing member', async () => {
    const { joinSecret } = await testClass.joinClass();

    expect(await joinClass({ joinSecret })).toBe('accepted');
  });
});

it('does not count expired wrong codes', async () => {
  await seedWrongCodes({ count: 100, expiresAt: new Date(Date.now() - 1) });

  expect(await findClassById()).toBe('accepted');
});

it('counts the lookups of all hosts together', async () => {
  await seedWrongCodes({ count: 99, classId: null });

  const outcomes = [await findClassByHost('localhost'), await findClassByHost('127.0.0.1')];

  expect(outcomes).toEqual(['invalid_code', 'rate_limited']);
});
