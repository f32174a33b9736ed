import { randomUUID } from 'node:crypto';
import { countBy, identity, range, uniq } from 'es-toolkit';
import { joinClass } from '../../../functions/src/joinClass';
import { leaveClass } from '../../../functions/src/leaveClass';
import { getOutcome } from './support/callFunction';
import { createClassFixture } from './support/classFixture';

let testClass;

beforeEach(async () => {
  testClass = await createClassFixture();
});

// The Functions emulator starts a process for each overlapping request, which staggers them by seconds.
// Calling the handler in this process overlaps them as one production instance does.
function callHandler(callable, overrides) {
  return callable.run({ data: testClass.createJoinRequest(overrides), rawRequest: new Headers() });
}

async function countJoinOutcomes(names) {
  const outcomes = await Promise.all(names.map((name) => getOutcome(callHandler(joinClass, { name }))));
  return countBy(outcomes, identity);
}

it('admits exactly one of 30 students with the same name', async () => {
  const outcomeCounts = await countJoinOutcomes(range(30).map(() => '小明'));

  expect(outcomeCounts).toEqual({ accepted: 1, name_taken: 29 });
  expect(await testClass.listIds('students')).toHaveLength(1);
});

it('admits all of 30 students with different names', async () => {
  const outcomeCounts = await countJoinOutcomes(range(30).map((index) => `學生${index}`));

  expect(outcomeCounts).toEqual({ accepted: 30 });
  expect(await testClass.listIds('students')).toHaveLength(30);
});

it('creates one student for 10 requests with the same joinSecret', async () => {
  const joinSecret = randomUUID();

  const responses = await Promise.all(range(10).map(() => callHandler(joinClass, { joinSecret })));

  expect(uniq(responses.map(({ studentId }) => studentId))).toHaveLength(1);
  expect(await testClass.listIds('students')).toHaveLength(1);
});

it('lets exactly one of 3 students take over an idle name', async () => {
  const { studentId } = await testClass.joinClass({ name: '小明' });
  await testClass.setIdleMinutes(studentId, 10);

  const outcomeCounts = await countJoinOutcomes(['小明', '小明', '小明']);

  expect(outcomeCounts).toEqual({ accepted: 1, name_taken: 2 });
});

it('leaves no name reserved when leaveClass races its joinClass', async () => {
  const joinSecret = randomUUID();

  await Promise.all([
    getOutcome(callHandler(joinClass, { joinSecret })),
    callHandler(leaveClass, { joinSecret }),
  ]);

  expect(await testClass.listIds('nameReservations')).toEqual([]);
});
