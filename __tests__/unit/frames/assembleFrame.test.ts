import { assembleFrame } from '@/services/relay/assembleFrame';
import { createChunkDocuments, getJpegs } from './support/frames';

it('combines a changed chunk with the unchanged chunks of earlier frames', () => {
  const documents = [createChunkDocuments({ sequenceNumber: 7 })[0], createChunkDocuments()[1]];

  expect(getJpegs(assembleFrame(documents, 'request-1'))).toEqual(['jpeg-7', 'jpeg-1']);
});

it('keeps only the chunks with the frame size of the highest sequenceNumber', () => {
  const documents = [
    ...createChunkDocuments({ width: 1280, height: 800 }).slice(3),
    ...createChunkDocuments({ width: 480, height: 300, sequenceNumber: 2 }),
  ];

  expect(assembleFrame(documents, 'request-1')).toMatchObject({
    width: 480,
    height: 300,
    chunks: [{ id: '0' }, { id: '1' }, { id: '2' }],
  });
});

it('ignores the chunks of another request', () => {
  const documents = [
    ...createChunkDocuments(),
    ...createChunkDocuments({ requestId: 'request-0', height: 320, sequenceNumber: 99 }).slice(2),
  ];

  expect(getJpegs(assembleFrame(documents, 'request-1'))).toEqual(['jpeg-1', 'jpeg-1']);
});

it.each([
  ['there is no chunk', []],
  ['a chunk is deleted', createChunkDocuments().slice(1)],
])('returns null when %s', (_, documents) => {
  expect(assembleFrame(documents, 'request-1')).toBeNull();
});
