import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'tw.tongchuang.student';

const config: ExpoConfig = {
  name: '同窗',
  slug: 'tongchuang',
  scheme: 'tongchuang',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID, allowBackup: false },
};

export default config;
