import { formatByteCount, formatElapsedTime, formatTimestamp, getNameInitial } from '@/utils/formatting';

jest.useFakeTimers({ now: new Date('2027-01-10T15:00') });

it.each([
  ['2027-01-10T14:05', '下午 2:05'],
  ['2027-01-09T14:05', '昨天 下午 2:05'],
  ['2027-01-08T09:00', '1月8日'],
  ['2026-12-29T09:00', '2026年12月29日'],
])('formats the local time %s as %s', (localTime, expected) => {
  expect(formatTimestamp(new Date(localTime).toISOString())).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [5 * 1024 ** 2, '5.0 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it('formats 134 seconds as 02:14', () => {
  expect(formatElapsedTime(134)).toBe('02:14');
});

it.each([
  ['王小明', '明'],
  ['小明 12', '明'],
  ['amy', 'A'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getNameInitial(name)).toBe(expected);
});
