import { BackHandler } from 'react-native';
import { RichEditor } from 'react-native-pell-rich-editor';
import { WebView } from 'react-native-webview';
import type { DeviceViews } from '../deviceViews';
import { ExpoQrScanner, useExpoCameraPermission } from './camera';

export const expoDeviceViews: DeviceViews = {
  useCameraPermission: useExpoCameraPermission,
  QrScanner: ExpoQrScanner,
  WebView,
  RichEditor,
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
