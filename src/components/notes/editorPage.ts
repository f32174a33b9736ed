import { createHTML } from 'react-native-pell-rich-editor';
import { EMPTY_BODY_HTML } from '@/services/notes/noteHtml';
import { TEXT_SIZES, type Palette } from '@/theme';

interface EditorPageOptions {
  palette: Palette;
  label: string;
  /** A random value that only the page's own scripts carry. */
  nonce: string;
  fontScale: number;
}

function createStyleSheet(fontScale: number): string {
  return `
    .pell-content {
      padding: 8px 0 32px;
      font: ${TEXT_SIZES.body.fontSize * fontScale}px/1.75 'PingFang TC', 'Noto Sans TC', 'Noto Sans CJK TC', sans-serif;
      overflow-wrap: anywhere;
    }
    h1, h2 { margin: 0.6em 0 0.3em; line-height: 1.4; }
    h1 { font-size: 1.375em; }
    h2 { font-size: 1.125em; }
    p, ul, ol, .pell-content > :first-child { margin: 0; }
    ul, ol { padding-left: 1.6em; }`;
}

function createPageScript(label: string): string {
  return `
    const content = document.getElementById('content');
    document.documentElement.lang = 'zh-Hant-TW';
    content.setAttribute('role', 'textbox');
    content.setAttribute('aria-multiline', 'true');
    content.setAttribute('aria-label', ${JSON.stringify(label)});

    content.addEventListener('input', () => {
      if (content.innerHTML === '') {
        content.innerHTML = ${JSON.stringify(EMPTY_BODY_HTML)};
        getSelection().collapse(content.firstChild, 0);
      }
      // The editor's own change event waits 50 ms, and is lost if the web view unmounts in that time.
      const message = JSON.stringify({ type: 'CONTENT_CHANGE', data: content.innerHTML });
      (window.ReactNativeWebView ?? window.parent).postMessage(message);
    });

    // The page shrinks when the keyboard opens.
    addEventListener('resize', () => {
      const { focusNode } = getSelection();
      (focusNode instanceof Element ? focusNode : focusNode?.parentElement)?.scrollIntoView({ block: 'nearest' });
    });

    // A drop would insert unsanitized HTML, or navigate to a dropped link.
    addEventListener('drop', (event) => event.preventDefault());`;
}

/** The editor library's page, under a policy that runs no script from a note and loads nothing from the network. */
export function createEditorPage({ palette, label, nonce, fontScale }: EditorPageOptions): string {
  const policy = `default-src 'none'; style-src 'unsafe-inline'; script-src 'nonce-${nonce}'; form-action 'none'`;
  const scriptTag = `<script nonce="${nonce}">`;
  return createHTML({
    backgroundColor: palette.background,
    color: palette.text,
    caretColor: palette.primary,
    cssText: createStyleSheet(fontScale),
    pasteAsPlainText: true,
    spellcheck: false,
    useContainer: false,
  })
    .replace('<head>', `<head><meta http-equiv="Content-Security-Policy" content="${policy}">`)
    .replace('<script>', scriptTag)
    .replace('</body>', `${scriptTag}${createPageScript(label)}</script></body>`);
}
