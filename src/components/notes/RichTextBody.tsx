import { isString } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RichEditor as PellEditor } from 'react-native-pell-rich-editor';
import { useAppContext } from '@/context/appContext';
import { EMPTY_BODY_HTML, sanitizeNoteHtml } from '@/services/notes/noteHtml';
import { MAX_FONT_SCALE, SPACING, usePalette } from '@/theme';
import { AppText } from '../common/AppText';
import { useIsCovered } from '../common/FocusLayer';
import { PageColumn } from '../common/PageColumn';
import { createEditorPage } from './editorPage';
import { FormatToolbar, type FormatAction } from './FormatToolbar';

interface RichTextBodyProps {
  /** Written to the page when it loads and after a refused edit, never during typing. */
  bodyHtml: string;
  /** Shown between the text and the toolbar. */
  footer?: ReactNode;
  /** Returns false to refuse the edit. */
  onChange(bodyHtml: string): boolean;
}

export function RichTextBody({ bodyHtml, footer, onChange }: RichTextBodyProps): ReactNode {
  const { t } = useTranslation();
  const { views, device } = useAppContext();
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const editor = useRef<PellEditor>(null);
  const [page] = useState(() =>
    createEditorPage({ palette, label: t('notes.bodyLabel'), nonce: device.createUuid(), fontScale }),
  );
  const [activeActions, setActiveActions] = useState<string[]>([]);
  const [crashCount, setCrashCount] = useState(0);
  const editorStyle = useMemo(
    () => ({ backgroundColor: palette.background, color: palette.text }),
    [palette],
  );

  const isCovered = useIsCovered();

  // Keyboard.dismiss() does not reach a web view, whose keyboard would stay above an overlay.
  useEffect(() => {
    if (isCovered) editor.current?.blurContentEditor();
  }, [isCovered]);

  function writeBodyToPage(): void {
    editor.current?.setContentHTML(sanitizeNoteHtml(bodyHtml) || EMPTY_BODY_HTML);
  }

  function handlePageLoad(): void {
    writeBodyToPage();
    editor.current?.setContentStyle(editorStyle);
    editor.current?.registerToolbar((items) => setActiveActions(items.filter(isString)));
  }

  function handleChange(html: string): void {
    if (!onChange(html)) writeBodyToPage();
  }

  function handleCrash(): void {
    setCrashCount(crashCount + 1);
  }

  function applyAction(action: FormatAction): void {
    const isActiveHeading = action.startsWith('heading') && activeActions.includes(action);
    editor.current?.showAndroidKeyboard();
    editor.current?.sendAction(isActiveHeading ? 'paragraph' : action, 'result');
  }

  return (
    <>
      <PageColumn width="reading" style={styles.body}>
        <views.RichEditor
          key={crashCount}
          ref={editor}
          html={page}
          useContainer={false}
          editorStyle={editorStyle}
          // The page applies the font scale itself, and Android would apply it a second time.
          textZoom={100}
          editorInitializedCallback={handlePageLoad}
          onChange={handleChange}
          onRenderProcessGone={handleCrash}
          onContentProcessDidTerminate={handleCrash}
        />
        {(bodyHtml === '' || bodyHtml === EMPTY_BODY_HTML) && (
          <View aria-hidden style={styles.placeholder}>
            <AppText color="secondaryText">{t('notes.bodyPlaceholder')}</AppText>
          </View>
        )}
      </PageColumn>
      {footer}
      <FormatToolbar activeActions={activeActions} onAction={applyAction} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  placeholder: { position: 'absolute', top: 10, left: SPACING.lg, pointerEvents: 'none' },
});
