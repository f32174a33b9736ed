import { pull } from 'es-toolkit';
import type { DeviceViews } from '@/device/deviceViews';
import { PreviewQrScanner, usePreviewCameraPermission } from './PreviewQrScanner';
import { PreviewRichEditor } from './PreviewRichEditor';
import { PreviewWebView } from './PreviewWebView';

const backListeners: (() => void)[] = [];

// Escape stands in for Android's Back.
window.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') backListeners.at(-1)?.();
});

export const previewViews: DeviceViews = {
  useCameraPermission: usePreviewCameraPermission,
  QrScanner: PreviewQrScanner,
  WebView: PreviewWebView,
  RichEditor: PreviewRichEditor,
  addBackListener(listener) {
    backListeners.push(listener);
    return () => pull(backListeners, [listener]);
  },
};
