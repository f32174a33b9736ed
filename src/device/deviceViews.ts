import type { ComponentType, Ref } from 'react';
import type { RichEditor } from 'react-native-pell-rich-editor';
import type { WebViewProps } from 'react-native-webview';
import type { Unsubscribe } from '@/utils/subscriptions';

export interface CameraPermission {
  /** `blocked` means that only the system settings can grant the permission. */
  status: 'loading' | 'requestable' | 'blocked' | 'granted';
  requestPermission(): void;
  openSettings(): void;
}

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(qrText: string): void;
}

export interface WebViewHandle {
  goBack(): void;
  reload(): void;
  stopLoading(): void;
  injectJavaScript(script: string): void;
}

export type DeviceWebViewProps = WebViewProps & { ref?: Ref<WebViewHandle> };

/** The native views that screens use. An entry point supplies them. */
export interface DeviceViews {
  useCameraPermission(): CameraPermission;
  QrScanner: ComponentType<QrScannerProps>;
  WebView: ComponentType<DeviceWebViewProps>;
  RichEditor: typeof RichEditor;
  /** Android's Back. The newest listener consumes the press. */
  addBackListener(listener: () => void): Unsubscribe;
}
