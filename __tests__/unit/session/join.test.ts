import { createRefusal, TEST_CLASS } from '@tests/support/fakeHub';
import {
  advanceTime,
  createPendingPromise,
  restartServices,
  startTestServices,
} from '@tests/support/testServices';

jest.useFakeTimers();

function getJoinSecrets(hub) {
  return hub.client.joinClass.mock.calls.map(([{ joinSecret }]) => joinSecret);
}

async function startAfterTimedOutJoin() {
  const services = await startTestServices();
  services.hub.client.joinClass.mockImplementationOnce(createPendingPromise);
  const joinResult = services.join.joinClass(TEST_CLASS, '小明');
  await advanceTime(5_000);
  return { ...services, joinError: await joinResult };
}

it('returns hub_offline when findClass takes 5 s', async () => {
  const { hub, join } = await startTestServices();
  hub.client.findClass.mockImplementation(createPendingPromise);

  const result = join.findClass(TEST_CLASS);
  await advanceTime(5_000);

  expect(await result).toEqual({ error: 'hub_offline' });
});

it('returns hub_offline when joinClass takes 5 s', async () => {
  const { joinError } = await startAfterTimedOutJoin();

  expect(joinError).toBe('hub_offline');
});

it('reuses the secret of a timed-out join after a restart', async () => {
  const { hub, join } = await restartServices(await startAfterTimedOutJoin());

  await join.joinClass(TEST_CLASS, ' 小明 ');

  const [firstSecret, secondSecret] = getJoinSecrets(hub);
  expect(secondSecret).toBe(firstSecret);
});

it('leaves a timed-out join before joining under another name', async () => {
  const { hub, join } = await startAfterTimedOutJoin();

  await join.joinClass(TEST_CLASS, '小華');

  expect(hub.client.leaveClass.mock.calls).toEqual([
    [{ classId: 'class-1', joinSecret: getJoinSecrets(hub)[0] }],
  ]);
});

it('joins although a pending leaveClass times out', async () => {
  const { hub, join } = await startAfterTimedOutJoin();
  hub.client.leaveClass.mockImplementation(createPendingPromise);

  const joinResult = join.joinClass(TEST_CLASS, '小華');
  await advanceTime(5_000);

  expect(await joinResult).toBeNull();
});

it('starts a session with empty browsing data', async () => {
  const { device, join } = await startTestServices();

  await join.joinClass(TEST_CLASS, '小明');

  expect(device.clearBrowsingData).toHaveBeenCalledTimes(1);
});

it('uses a new secret after membership_ended', async () => {
  const { hub, join } = await startTestServices();
  hub.client.joinClass.mockRejectedValueOnce(createRefusal('membership_ended'));
  await join.joinClass(TEST_CLASS, '小明');

  await join.joinClass(TEST_CLASS, '小明');

  expect(new Set(getJoinSecrets(hub)).size).toBe(2);
});

it('sends one request for a double submit', async () => {
  const { hub, join } = await startTestServices();

  await Promise.all([join.joinClass(TEST_CLASS, '小明'), join.joinClass(TEST_CLASS, '小明')]);

  expect(hub.client.joinClass).toHaveBeenCalledTimes(1);
});

it('returns storage_failed when the secret cannot be stored', async () => {
  const { device, join } = await startTestServices();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  expect(await join.joinClass(TEST_CLASS, '小明')).toBe('storage_failed');
});

it('keeps the five most recent classes, newest first', async () => {
  const services = await startTestServices();
  for (const classId of ['a', 'b', 'c', 'd', 'e', 'f', 'c']) {
    await services.join.joinClass({ ...TEST_CLASS, classId }, '小明');
    services.session.leaveClass();
    await advanceTime(1_000);
  }

  const { recentClasses } = await restartServices(services);

  expect(recentClasses.store.getState().classes.map(({ classId }) => classId)).toEqual([
    'c',
    'f',
    'e',
    'd',
    'b',
  ]);
});
