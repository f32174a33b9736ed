import { createMotionDetector } from '@/services/capture/motionDetector';

const NO_CHANGE = { byteCount: 0, areaRatio: 0 };
const WHOLE_PAGE = { byteCount: 250_000, areaRatio: 1 };
const WHOLE_SLIDE = { byteCount: 70_000, areaRatio: 1 };
const SMALL_VIDEO = { byteCount: 45_000, areaRatio: 0.2 };
const LARGE_VIDEO = { byteCount: 80_000, areaRatio: 0.45 };
const ONE_STRIP = { byteCount: 15_000, areaRatio: 1 / 3 };
const TWO_STRIPS = { byteCount: 30_000, areaRatio: 2 / 3 };
const THREE_STRIPS = { byteCount: 45_000, areaRatio: 1 };

beforeEach(() => jest.useFakeTimers());

function repeatChanges(count, ...changes) {
  return Array(count).fill(changes).flat(2);
}

/** Records the changes at 10 fps, and returns whether each frame is in motion. */
function getMotionStates(...changes) {
  const detector = createMotionDetector();
  return changes.flat().map((change) => {
    jest.advanceTimersByTime(100);
    detector.recordChange(change);
    return detector.isInMotion();
  });
}

it.each([
  ['one page turn of any size', [{ byteCount: 900_000, areaRatio: 1 }, NO_CHANGE]],
  ['a page turn every second', repeatChanges(5, WHOLE_PAGE, repeatChanges(9, NO_CHANGE))],
  ['a 400 ms slide transition', repeatChanges(4, WHOLE_SLIDE)],
  ['a video within the frame budget', repeatChanges(100, SMALL_VIDEO)],
])('detects no motion in %s', (_, changes) => {
  expect(getMotionStates(changes)).not.toContain(true);
});

it.each([
  ['scrolling', 1, repeatChanges(10, WHOLE_PAGE)],
  ['a 5 fps animation', 2, repeatChanges(5, WHOLE_PAGE, NO_CHANGE)],
  ['a video over the frame budget', 3, repeatChanges(10, LARGE_VIDEO)],
])('detects %s at frame index %i', (_, expectedIndex, changes) => {
  expect(getMotionStates(changes).indexOf(true)).toBe(expectedIndex);
});

describe('after scrolling starts', () => {
  it.each([
    ['10 s of scrolling', true, repeatChanges(100, THREE_STRIPS)],
    ['a 500 ms pause', true, repeatChanges(5, NO_CHANGE)],
    ['a 600 ms pause', false, repeatChanges(6, NO_CHANGE)],
    ['600 ms of pen input across two strips', false, repeatChanges(6, TWO_STRIPS)],
  ])('%s leaves isInMotion() %s', (_, expected, changes) => {
    expect(getMotionStates(WHOLE_PAGE, WHOLE_PAGE, changes).at(-1)).toBe(expected);
  });
});

describe('after a video in a page starts', () => {
  it.each([
    ['10 s of video in one strip', true, repeatChanges(100, ONE_STRIP)],
    ['10 s of video at 5 fps', true, repeatChanges(50, ONE_STRIP, NO_CHANGE)],
    ['a blinking caret', false, repeatChanges(2, ONE_STRIP, repeatChanges(4, NO_CHANGE))],
  ])('%s leaves isInMotion() %s', (_, expected, changes) => {
    expect(getMotionStates(repeatChanges(4, LARGE_VIDEO), changes).at(-1)).toBe(expected);
  });
});
