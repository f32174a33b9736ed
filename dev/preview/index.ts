import { browserSessionPersistence } from 'firebase/auth';
import { LONG_POLLING_SETTINGS } from '@/hub/firebaseClient';
import { registerApp } from '@/registerApp';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { getProxiedPorts } from '@dev/emulators/firestoreProxyPorts';
import { getPortsForPage } from '@dev/emulators/ports';
import { emulateNativeBehavior } from './nativeBehavior';
import { createPreviewDevice } from './previewDevice';
import { previewViews } from './previewViews';

// Without fetch streams the SDK uses XMLHttpRequest, as it does on React Native.
const firestoreSettings = { ...LONG_POLLING_SETTINGS, useFetchStreams: false };

emulateNativeBehavior();
registerApp({
  firebase: createEmulatorClient({
    host: location.hostname,
    ports: getProxiedPorts(getPortsForPage(location.port)),
    appName: 'preview',
    persistence: browserSessionPersistence,
    firestoreSettings,
  }),
  device: createPreviewDevice(),
  views: previewViews,
});
