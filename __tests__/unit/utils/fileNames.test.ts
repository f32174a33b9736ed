import fc from 'fast-check';
import { getUniqueFileName, splitFileName, toPathSegment } from '@/utils/fileNames';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };
const fileNames = fc.string({
  unit: fc.oneof(
    fc.constantFrom('.', '/', '\\', '[', '學', 'pdf'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 200,
  size: 'max',
});

it.each([
  { fileName: '講義.pdf', existing: [], expected: '講義.pdf' },
  { fileName: '講義.pdf', existing: ['講義.pdf'], expected: '講義 (2).pdf' },
  { fileName: '講義.pdf', existing: ['講義.pdf', '講義 (2).pdf'], expected: '講義 (3).pdf' },
  { fileName: '3.1 節', existing: ['3.1 節'], expected: '3.1 節 (2)' },
])('names $fileName as $expected beside $existing', ({ fileName, existing, expected }) => {
  expect(getUniqueFileName(fileName, existing)).toBe(expected);
});

it.each([
  { fileName: '第1課:水/空氣?.pdf', expected: '第1課_水_空氣_.pdf' },
  { fileName: '[講義].pdf', expected: '_講義_.pdf' },
  { fileName: `${'學'.repeat(100)}.pdf`, expected: `${'學'.repeat(83)}.pdf` },
  { fileName: '..', expected: '_.' },
])('converts $fileName to the path segment $expected', ({ fileName, expected }) => {
  expect(toPathSegment(fileName)).toBe(expected);
});

it('converts any name to one valid path segment', () => {
  fc.assert(
    fc.property(fileNames, (fileName) => {
      expect(toPathSegment(fileName)).toMatch(/^[^./\\[\]\0][^/\\[\]\0]*$/);
      expect(Buffer.byteLength(toPathSegment(fileName))).toBeLessThanOrEqual(255);
    }),
    PROPERTY_OPTIONS,
  );
});

it('splits any name without losing a character', () => {
  fc.assert(
    fc.property(fileNames, (fileName) => {
      const { baseName, extension } = splitFileName(fileName);
      expect(baseName + extension).toBe(fileName);
    }),
    PROPERTY_OPTIONS,
  );
});
