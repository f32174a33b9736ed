// This file runs under jest-expo, whose URL is the implementation that the phone uses.
import fc from 'fast-check';
import { getHostname, toHttpsUrl } from '@/utils/urls';

it.each([
  { text: 'https://site.invalid/a?b=1', expected: 'https://site.invalid/a?b=1' },
  { text: ' HTTPS://site.invalid ', expected: 'https://site.invalid/' },
  { text: 'http://site.invalid/', expected: null },
  { text: 'javascript:run("https://site.invalid")', expected: null },
  { text: 'site.invalid', expected: null },
  { text: 'https://', expected: null },
])('converts "$text" to $expected', ({ text, expected }) => {
  expect(toHttpsUrl(text)).toBe(expected);
});

it('returns the actual host of a URL with a misleading user name', () => {
  expect(getHostname('https://school.invalid@other.invalid/')).toBe('other.invalid');
});

it('returns null or an https URL for any text', () => {
  const texts = fc.tuple(fc.constantFrom('', 'https://', 'https:', 'http://', 'intent:'), fc.string());

  fc.assert(
    fc.property(texts, (parts) => {
      expect(String(toHttpsUrl(parts.join('')))).toMatch(/^(null$|https:\/\/)/);
    }),
    { seed: 20_270_108, numRuns: 300 },
  );
});
