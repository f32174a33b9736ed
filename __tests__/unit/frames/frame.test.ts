import { getByteCount, getChangedChunks } from '@/services/capture/frame';
import { createFrame } from './support/frames';

it.each([
  ['every chunk of the first frame', null, ['0', '1']],
  ['no chunk of an identical frame', createFrame(['a', 'b']), []],
  ['only the chunk whose JPEG differs', createFrame(['a', 'c']), ['1']],
  ['every chunk after a size change', createFrame(['a', 'b'], 100), ['0', '1']],
])('getChangedChunks returns %s', (_, previousFrame, expectedIds) => {
  const changedChunks = getChangedChunks(previousFrame, createFrame(['a', 'b']));

  expect(changedChunks.map(({ id }) => id)).toEqual(expectedIds);
});

it('getByteCount adds 600 bytes of document fields to each JPEG', () => {
  expect(getByteCount(createFrame(['aaaa', 'bbbbbbbb']).chunks)).toBe(1_212);
});
