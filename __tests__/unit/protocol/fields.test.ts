import fc from 'fast-check';
import { Timestamp } from 'firebase/firestore';
import { hubHostSchema, idSchema, joinCodeSchema, timestampSchema } from '@protocol/fields';

fc.configureGlobal({ seed: 1 });

function toFullWidth(text) {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

describe('joinCodeSchema', () => {
  it.each(['418203', '４１８２０３', '418 203', '418-203', '418—203', '418ㄧ203', '\uFEFF418\u3000203\r\n'])(
    'parses %j as 418203',
    (text) => {
      expect(joinCodeSchema.parse(text)).toBe('418203');
    },
  );

  it('keeps a leading zero', () => {
    expect(joinCodeSchema.parse('018203')).toBe('018203');
  });

  it.each(['', '41820', '4182031', '41820a', '4182O3', 418203, null])('rejects %j', (value) => {
    expect(joinCodeSchema.safeParse(value).success).toBe(false);
  });

  it('ignores separators and character width in any code', () => {
    const separators = fc.constantFrom('', ' ', '-', '\u200B');

    fc.assert(
      fc.property(fc.stringMatching(/^\d{6}$/), separators, (joinCode, separator) => {
        expect(joinCodeSchema.parse(toFullWidth([...joinCode].join(separator)))).toBe(joinCode);
      }),
    );
  });
});

describe('hubHostSchema', () => {
  it.each([
    '192.168.1.20',
    '192。168。1。20',
    '192‧168‧1‧20',
    '１９２．１６８．１．２０：８７６５',
    '192. 168. 1. 20',
    '192.168.1.20.',
    ' 192.168.1.20:8765 ',
    'http://192.168.1.20/',
    'HTTPS://192.168.1.20:8765/join',
  ])('parses %j as 192.168.1.20', (text) => {
    expect(hubHostSchema.parse(text)).toBe('192.168.1.20');
  });

  it('converts a host name to lower case', () => {
    expect(hubHostSchema.parse('Teacher-PC.local')).toBe('teacher-pc.local');
  });

  it.each(['', 'http://', ':8765', '192..168', '老師的電腦', 'user@host', 'ftp://host'])(
    'rejects %j',
    (text) => {
      expect(hubHostSchema.safeParse(text).success).toBe(false);
    },
  );

  it('ignores the scheme, port, case and character width of any host', () => {
    const hosts = fc.oneof(fc.ipV4(), fc.domain());

    fc.assert(
      fc.property(hosts, fc.nat(65_535), (host, port) => {
        expect(hubHostSchema.parse(toFullWidth(`http://${host}:${port}/`.toUpperCase()))).toBe(host);
      }),
    );
  });

  it('returns its own output unchanged, so the app and the server can both parse a host', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', 'Ｂ', '1', '.', '。', ':', '/', ' ', 'http://') });

    fc.assert(
      fc.property(texts, (text) => {
        const { success, data: host } = hubHostSchema.safeParse(text);
        fc.pre(success);
        expect(hubHostSchema.parse(host)).toBe(host);
      }),
    );
  });
});

describe('idSchema', () => {
  it.each(['c-7A', '3f2b8c1e-5a47-4d9b-8e60-7c1d2a9f4b35'])('accepts %j', (id) => {
    expect(idSchema.parse(id)).toBe(id);
  });

  it.each(['', '.', '..', 'a/b', '__id__', 'a\n', 'a'.repeat(129)])('rejects %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});

describe('timestampSchema', () => {
  it('converts a Timestamp to milliseconds and keeps the fraction', () => {
    expect(timestampSchema.parse(new Timestamp(2, 1_500_000))).toBe(2_001.5);
  });

  it('rejects the null of a pending server timestamp', () => {
    expect(timestampSchema.safeParse(null).success).toBe(false);
  });
});
