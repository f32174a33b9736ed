import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { getChunkRectangles, getChunkSize } from '@/services/capture/chunkGrid';

const edgeArbitrary = fc.integer({ min: 1, max: 1280 });
const sizeArbitrary = fc.record({ width: edgeArbitrary, height: edgeArbitrary });

function getGrid(size) {
  return getChunkRectangles(size, getChunkSize(size));
}

function checkEverySize(assertGrid) {
  fc.assert(
    fc.property(sizeArbitrary, (size) => assertGrid(getGrid(size), size)),
    { seed: 1, numRuns: 500 },
  );
}

function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

it.each([
  [1280, 800, 320, 160],
  [1280, 960, 320, 192],
  [800, 1280, 400, 128],
  [960, 1280, 320, 224],
  [576, 1280, 320, 160],
  [640, 400, 320, 160],
  [480, 300, 480, 112],
  [300, 480, 480, 160],
])('divides a %i x %i frame into %i x %i chunks', (width, height, chunkWidth, chunkHeight) => {
  expect(getChunkSize({ width, height })).toEqual({ chunkWidth, chunkHeight });
});

it('lists rectangles in row-major order, clamped to the frame', () => {
  expect(getChunkRectangles({ width: 500, height: 200 }, { chunkWidth: 320, chunkHeight: 160 })).toEqual([
    { x: 0, y: 0, width: 320, height: 160 },
    { x: 320, y: 0, width: 180, height: 160 },
    { x: 0, y: 160, width: 320, height: 40 },
    { x: 320, y: 160, width: 180, height: 40 },
  ]);
});

describe('the grid of any frame size', () => {
  it('has at most 20 chunks', () => {
    checkEverySize((grid) => expect(grid.length).toBeLessThanOrEqual(20));
  });

  it('has the area of the frame', () => {
    checkEverySize((grid, size) =>
      expect(sumBy(grid, ({ width, height }) => width * height)).toBe(size.width * size.height),
    );
  });

  it('stays inside the frame', () => {
    checkEverySize((grid, size) =>
      expect(
        grid.filter(({ x, y, width, height }) => x + width > size.width || y + height > size.height),
      ).toEqual([]),
    );
  });

  it('has no overlapping chunks', () => {
    checkEverySize((grid) =>
      expect(
        grid.filter((chunk) => grid.some((other) => other !== chunk && hasOverlap(chunk, other))),
      ).toEqual([]),
    );
  });

  it('aligns with 16 px JPEG blocks', () => {
    checkEverySize((grid) => expect(grid.filter(({ x, y }) => x % 16 !== 0 || y % 16 !== 0)).toEqual([]));
  });
});
