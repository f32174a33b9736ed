import fc from 'fast-check';
import { getNameError, getNameKey } from '@protocol/studentName';

fc.configureGlobal({ seed: 1 });

describe('getNameError', () => {
  it.each(['小明', '明', ' 小明\n', '07 王小明', '瓦歷斯‧諾幹', 'Nguyễn Thị Mai', '👩‍🏫', '𠮷'.repeat(20)])(
    'accepts %j',
    (name) => {
      expect(getNameError(name)).toBeNull();
    },
  );

  it.each(['', ' \u3000', '\u200B', '\u3164', '\u2800'])('returns empty for %j', (name) => {
    expect(getNameError(name)).toBe('empty');
  });

  it('returns too_long for 21 code points', () => {
    expect(getNameError('明'.repeat(21))).toBe('too_long');
  });

  it.each([
    ['a line break', '小\n明'],
    ['a null character', '小\u0000明'],
    ['a bidirectional override', '小\u202E明'],
    ['a lone surrogate', '小\uD800'],
  ])('returns invalid_character for %s', (_description, name) => {
    expect(getNameError(name)).toBe('invalid_character');
  });
});

describe('getNameKey', () => {
  const validNames = fc.string({ unit: 'grapheme' }).filter((name) => getNameError(name) === null);

  it.each(['Amy', ' amy ', 'Ａｍｙ', 'A m\u200By'])('returns amy for %j', (name) => {
    expect(getNameKey(name)).toBe('amy');
  });

  it('keeps digits, so a seat number distinguishes equal names', () => {
    expect(getNameKey('小明 ２')).toBe('小明2');
  });

  it('is the same for the composed and decomposed form of any name', () => {
    fc.assert(
      fc.property(validNames, (name) => {
        expect(getNameKey(name.normalize('NFD'))).toBe(getNameKey(name.normalize('NFC')));
      }),
    );
  });

  it('ignores invisible characters between the code points of any name', () => {
    const separators = fc.constantFrom(' ', '\u3000', '\u200B', '\u200D', '\uFE0F', '\u3164');

    fc.assert(
      fc.property(validNames, separators, (name, separator) => {
        expect(getNameKey([...name.normalize('NFD')].join(separator))).toBe(getNameKey(name));
      }),
    );
  });

  it('is not empty for any valid name', () => {
    fc.assert(
      fc.property(validNames, (name) => {
        expect(getNameKey(name)).not.toBe('');
      }),
    );
  });
});
