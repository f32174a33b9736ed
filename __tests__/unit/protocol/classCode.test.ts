import fc from 'fast-check';
import { formatClassCode, parseClassCode } from '@protocol/classCode';

fc.configureGlobal({ seed: 1 });

const PAYLOAD = { v: 1, host: '192.168.1.20', port: 8765, class: 'c-7A', code: '418203' };

it.each([
  ['compact JSON', JSON.stringify(PAYLOAD)],
  ['indented JSON', JSON.stringify(PAYLOAD, null, 2)],
  ['a byte order mark and a line break', `\uFEFF${JSON.stringify(PAYLOAD)}\r\n`],
  ['an unknown field', JSON.stringify({ ...PAYLOAD, school: '同窗國中' })],
])('parses a code with %s', (_description, qrText) => {
  expect(parseClassCode(qrText)).toEqual({
    hubHost: '192.168.1.20',
    hubPort: 8765,
    classId: 'c-7A',
    joinCode: '418203',
  });
});

it.each(['', 'https://example.test/', '418203', 'null', '[]', '{"v":1'])('returns null for %j', (qrText) => {
  expect(parseClassCode(qrText)).toBeNull();
});

it.each(Object.keys(PAYLOAD))('returns null when %s is missing', (fieldName) => {
  expect(parseClassCode(JSON.stringify({ ...PAYLOAD, [fieldName]: undefined }))).toBeNull();
});

it.each([{ v: 2 }, { port: 0 }, { port: '8765' }, { class: '../joinCodes' }, { code: 418203 }])(
  'returns null for a code with %j',
  (overrides) => {
    expect(parseClassCode(JSON.stringify({ ...PAYLOAD, ...overrides }))).toBeNull();
  },
);

it('parses any formatted code back to its fields', () => {
  const classCodes = fc.record({
    hubHost: fc.oneof(fc.ipV4(), fc.domain()),
    hubPort: fc.integer({ min: 1, max: 65_535 }),
    classId: fc.stringMatching(/^[A-Za-z0-9]{20}$/),
    joinCode: fc.stringMatching(/^\d{6}$/),
  });

  fc.assert(
    fc.property(classCodes, (classCode) => {
      expect(parseClassCode(formatClassCode(classCode))).toEqual(classCode);
    }),
  );
});

it('returns null for arbitrary text and JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (qrText) => {
      expect(parseClassCode(qrText)).toBeNull();
    }),
  );
});
