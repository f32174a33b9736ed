import 'react-native-pell-rich-editor';

// The library implements these members and omits them from its types.
declare module 'react-native-pell-rich-editor' {
  interface RichEditorProps {
    /** Replaces the editor's page. */
    html?: string;
  }

  interface RichEditor {
    setContentStyle(style: RichEditorProps['editorStyle']): void;
    showAndroidKeyboard(): void;
  }
}
