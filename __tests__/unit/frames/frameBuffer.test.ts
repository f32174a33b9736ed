import { range } from 'es-toolkit';
import { createFrameBuffer } from '@/services/relay/frameBuffer';
import { createFrame, getJpegs } from './support/frames';

beforeEach(() => jest.useFakeTimers());

function createBufferWithFrame(jpegs) {
  const frameBuffer = createFrameBuffer();
  frameBuffer.submitFrame(createFrame(jpegs));
  jpegs.forEach((_, index) => frameBuffer.markChunkDrawn(String(index)));
  return frameBuffer;
}

function getVisibleJpegs(frameBuffer) {
  return getJpegs(frameBuffer.store.getState().visibleFrame);
}

it('shows a frame of the same size at once', () => {
  const frameBuffer = createBufferWithFrame(['a', 'b']);

  frameBuffer.submitFrame(createFrame(['a', 'c']));

  expect(getVisibleJpegs(frameBuffer)).toEqual(['a', 'c']);
});

it('does not notify the view of an identical frame', () => {
  const frameBuffer = createBufferWithFrame(['a']);
  const listener = jest.fn();
  frameBuffer.store.subscribe(listener);

  frameBuffer.submitFrame(createFrame(['a']));

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  [['0'], ['a']],
  [
    ['0', '1'],
    ['b', 'c'],
  ],
])('when chunks %j of a resized frame of two chunks are drawn, shows %j', (drawnIds, expectedJpegs) => {
  const frameBuffer = createBufferWithFrame(['a']);
  frameBuffer.submitFrame(createFrame(['b', 'c']));

  drawnIds.forEach(frameBuffer.markChunkDrawn);

  expect(getVisibleJpegs(frameBuffer)).toEqual(expectedJpegs);
});

describe('when two frames arrive while the view draws', () => {
  function createBusyBuffer() {
    const frameBuffer = createBufferWithFrame(['a']);
    ['b', 'c', 'd'].forEach((jpeg) => frameBuffer.submitFrame(createFrame([jpeg])));
    return frameBuffer;
  }

  it('holds them back', () => {
    expect(getVisibleJpegs(createBusyBuffer())).toEqual(['b']);
  });

  it('skips to the newest when the view finishes', () => {
    const frameBuffer = createBusyBuffer();

    frameBuffer.markChunkDrawn('0');

    expect(getVisibleJpegs(frameBuffer)).toEqual(['d']);
  });

  it('skips to the newest after 1 s without a report from the view', () => {
    const frameBuffer = createBusyBuffer();

    jest.advanceTimersByTime(1_000);

    expect(getVisibleJpegs(frameBuffer)).toEqual(['d']);
  });

  it('discards every frame on clear()', () => {
    const frameBuffer = createBusyBuffer();

    frameBuffer.clear();
    jest.advanceTimersByTime(1_000);

    expect(frameBuffer.store.getState()).toEqual({ visibleFrame: null, hiddenFrame: null });
  });
});

it('gives a view that draws 2 fps the newest of 300 frames at 10 fps, in order', () => {
  const frameBuffer = createBufferWithFrame(['initial']);
  const drawnIndexes = [];
  frameBuffer.store.subscribe(() => {
    drawnIndexes.push(Number(getVisibleJpegs(frameBuffer)[0]));
    setTimeout(() => frameBuffer.markChunkDrawn('0'), 500);
  });

  for (const frameIndex of range(300)) {
    frameBuffer.submitFrame(createFrame([String(frameIndex)]));
    jest.advanceTimersByTime(100);
  }

  expect(drawnIndexes).toEqual([0, ...range(4, 300, 5)]);
});
