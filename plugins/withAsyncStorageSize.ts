import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises AsyncStorage's total size on Android. The default of 6 MB holds about 30 full-size notes. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMegabytes: number }> = (config, { sizeMegabytes }) => {
  // AsyncStorage's Gradle script silently keeps the default for a value that is not an integer.
  if (!Number.isInteger(sizeMegabytes) || sizeMegabytes <= 0) {
    throw new Error(`sizeMegabytes=${sizeMegabytes} must be a positive integer`);
  }
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};

export default withAsyncStorageSize;
