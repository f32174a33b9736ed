import { noop, pull } from 'es-toolkit';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { TextInput, View } from 'react-native';

/** A text field whose value is the editor's HTML. */
function FakeRichEditor({ ref, onChange, editorInitializedCallback, onRenderProcessGone }) {
  const [html, setHtml] = useState('');
  const handleLoad = useEffectEvent(editorInitializedCallback);
  useImperativeHandle(ref, () => ({
    setContentHTML: setHtml,
    setContentStyle: noop,
    blurContentEditor: noop,
    registerToolbar: noop,
  }));
  useEffect(() => handleLoad(), []);

  function handleChangeText(text) {
    setHtml(text);
    onChange(text);
  }

  return (
    <TextInput
      aria-label="筆記內容"
      value={html}
      onChangeText={handleChangeText}
      onRenderProcessGone={onRenderProcessGone}
    />
  );
}

export function createFakeViews(cameraStatus = 'granted') {
  const cameraPermission = { status: cameraStatus, requestPermission: jest.fn(), openSettings: jest.fn() };
  const webViewHandle = {
    goBack: jest.fn(),
    reload: jest.fn(),
    stopLoading: jest.fn(),
    injectJavaScript: jest.fn(),
  };
  const backListeners = [];

  function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => webViewHandle);
    return <View testID="web-view" {...props} />;
  }

  return {
    cameraPermission,
    webViewHandle,
    pressBack: () => backListeners.at(-1)?.(),
    useCameraPermission: () => cameraPermission,
    QrScanner: ({ onScan }) => <View testID="qr-scanner" onScan={onScan} />,
    WebView: FakeWebView,
    RichEditor: FakeRichEditor,
    addBackListener(listener) {
      backListeners.push(listener);
      return () => pull(backListeners, [listener]);
    },
  };
}
