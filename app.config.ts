import type { ExpoConfig } from 'expo/config';

const APP_NAME = '同窗';
const APPLICATION_ID = 'tw.tongchuang.student';

// These equal the tokens in src/theme, so that the splash screen matches the first screen.
const PRIMARY_COLOR = '#4F46E5';
const LIGHT_BACKGROUND_COLOR = '#F7F8FA';
const DARK_BACKGROUND_COLOR = '#0F1115';

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'tongchuang',
  scheme: 'tongchuang',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // The default is the Xcode target's name, which prebuild limits to ASCII.
      CFBundleName: APP_NAME,
      CFBundleDevelopmentRegion: 'zh-Hant-TW',
      CFBundleLocalizations: ['zh-Hant-TW'],
      // Without it, iOS terminates the app when Save Image is chosen in the share sheet or a web page.
      NSPhotoLibraryAddUsageDescription: '你選擇儲存圖片時，同窗才會把那張圖片存到「照片」。',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: '相機只用來掃描課堂的 QR Code，不會拍照或錄影。',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      './modules/screen-share/app.plugin.ts',
      { screenCapturePermission: '你同意之後，同窗才會把你的螢幕畫面分享給老師或同學。你隨時可以停止。' },
    ],
    ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 256 }],
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutMlKitTelemetry.ts',
  ],
};

export default config;
