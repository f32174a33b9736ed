import { useImperativeHandle, useState, type ReactNode } from 'react';
import type { WebViewErrorEvent, WebViewProgressEvent } from 'react-native-webview/lib/WebViewTypes';
import { noop } from 'es-toolkit';
import type { DeviceWebViewProps } from '@/device/deviceViews';

/** An iframe. It cannot observe another origin's navigation, and a site that forbids framing stays blank. */
export function PreviewWebView({ ref, source, onLoadProgress, onError }: DeviceWebViewProps): ReactNode {
  const uri = source && 'uri' in source ? source.uri : 'about:blank';
  const [reloadCount, setReloadCount] = useState(0);
  useImperativeHandle(ref, () => ({
    reload: () => setReloadCount(reloadCount + 1),
    goBack: noop,
    stopLoading: noop,
    injectJavaScript: noop,
  }));

  function handleLoad(): void {
    onLoadProgress?.({ nativeEvent: { progress: 1 } } as WebViewProgressEvent);
    // An iframe also fires `load` for its error page, so a second request detects the failure.
    fetch(uri, { mode: 'no-cors' }).catch(() =>
      onError?.({ nativeEvent: { url: uri }, preventDefault: noop } as WebViewErrorEvent),
    );
  }

  return (
    <iframe key={reloadCount} title="網頁" src={uri} onLoad={handleLoad} style={{ flex: 1, border: 0 }} />
  );
}
