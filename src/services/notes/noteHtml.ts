import { escape, unescape } from 'es-toolkit';
import { FilterXSS } from 'xss';

/** With the caret on an empty root, the editor reformats during Zhuyin composition and doubles the first symbol. */
export const EMPTY_BODY_HTML = '<div><br></div>';

const ALLOWED_TAGS = ['div', 'p', 'br', 'b', 'strong', 'h1', 'h2', 'ul', 'ol', 'li'];
const INLINE_TAG_PATTERN = /<\/?(b|strong)>/g;
const TAG_PATTERN = /<[^<>]*>/g;

const sanitizer = new FilterXSS({
  allowList: Object.fromEntries(ALLOWED_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
});

/** Keeps only the tags that the toolbar produces, without attributes. */
export function sanitizeNoteHtml(html: string): string {
  return sanitizer.process(html);
}

/** The text of a sanitized body on one line, for previews and search. The result is never used as HTML. */
export function extractPlainText(bodyHtml: string): string {
  const text = bodyHtml.replace(INLINE_TAG_PATTERN, '').replace(TAG_PATTERN, ' ').replaceAll('&nbsp;', ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

export function createExportDocument(title: string, bodyHtml: string): string {
  return [
    '<!doctype html>',
    '<html lang="zh-Hant-TW">',
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escape(title)}</title>`,
    '<style>body { max-width: 45rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.75 sans-serif }</style>',
    `<h1>${escape(title)}</h1>`,
    sanitizeNoteHtml(bodyHtml),
  ].join('\n');
}
