import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const SERVICE_NAMES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
  $: { 'android:name': string; 'tools:node'?: string };
}

function addRemovalMarkers(components: ManifestComponent[], names: string[]): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/**
 * ML Kit, which scans QR codes for expo-camera on Android, uploads usage metrics and has no setting to
 * disable them. This makes Gradle's manifest merger drop the components that perform the upload.
 */
const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalMarkers(application.service ?? [], SERVICE_NAMES);
    application.receiver = addRemovalMarkers(application.receiver ?? [], RECEIVER_NAMES);
    return manifestConfig;
  });

export default withoutMlKitTelemetry;
