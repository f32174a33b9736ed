import { escape } from 'es-toolkit';
import fc from 'fast-check';
import { extractPlainText, sanitizeNoteHtml } from '@/services/notes/noteHtml';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };
const HTML_FRAGMENTS = [
  '<',
  '>',
  '</',
  '/>',
  '"',
  "'",
  '=',
  ' ',
  '<!--',
  '-->',
  '&lt;',
  '字',
  'div',
  'b',
  'img',
  'script',
  'svg',
  'style',
  ' src=',
  ' onerror=',
  '<div',
  '<script>',
  '</script>',
];
const htmlTexts = fc
  .array(fc.constantFrom(...HTML_FRAGMENTS), { maxLength: 30, size: 'max' })
  .map((fragments) => fragments.join(''));

it('keeps everything that the toolbar produces', () => {
  const html =
    '<h1>一</h1><h2>二</h2><p><b>三</b><br></p><div><ul><li>四</li></ul><ol><li>五</li></ol></div>';

  expect(sanitizeNoteHtml(html)).toBe(html);
});

it.each([
  '<script>run()</script>字',
  '<img src="https://site.invalid/a.png" onerror="run()">字',
  '<a href="javascript:run()">字</a>',
  '<style>@import "https://site.invalid/a.css";</style>字',
  '<span style="background: url(https://site.invalid/a.png)">字</span>',
])('reduces %s to its text', (html) => {
  expect(sanitizeNoteHtml(html)).toBe('字');
});

it('leaves only allowed tags without attributes, for any input', () => {
  fc.assert(
    fc.property(htmlTexts, (html) => {
      expect(sanitizeNoteHtml(html).replace(/<\/?(div|b)( \/)?>/g, '')).not.toContain('<');
    }),
    PROPERTY_OPTIONS,
  );
});

it('extracts any text from its escaped HTML', () => {
  fc.assert(
    fc.property(htmlTexts, (text) => {
      expect(extractPlainText(sanitizeNoteHtml(`<div>${escape(text)}</div>`))).toBe(
        text.replace(/ +/g, ' ').trim(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
