import { noop } from 'es-toolkit';
import { createWriteWindow } from '@/services/capture/writeWindow';

beforeEach(() => jest.useFakeTimers());

function createWindowWithPendingWrites(byteCounts) {
  const writeWindow = createWriteWindow();
  byteCounts.forEach((byteCount) => writeWindow.trackWrite(byteCount, new Promise(noop)));
  return writeWindow;
}

it.each([
  [[1, 1], true],
  [[1, 1, 1], false],
  [[65_535], true],
  [[32_768, 32_768], false],
])('with pending writes of %j bytes, isOpen() is %s', (byteCounts, expected) => {
  expect(createWindowWithPendingWrites(byteCounts).isOpen()).toBe(expected);
});

it.each([
  [499, true],
  [500, false],
  [600_000, false],
])('with a write unacknowledged for %i ms, isOpen() is %s', (elapsedMs, expected) => {
  const writeWindow = createWindowWithPendingWrites([1]);

  jest.advanceTimersByTime(elapsedMs);

  expect(writeWindow.isOpen()).toBe(expected);
});

it('opens when the write is acknowledged', async () => {
  const writeWindow = createWriteWindow();

  await writeWindow.trackWrite(100_000, Promise.resolve());

  expect(writeWindow.isOpen()).toBe(true);
});

it('opens when the write fails', async () => {
  const writeWindow = createWriteWindow();

  await writeWindow.trackWrite(100_000, Promise.reject(new Error('unavailable'))).catch(noop);

  expect(writeWindow.isOpen()).toBe(true);
});
