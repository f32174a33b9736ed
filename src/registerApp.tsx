import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Device } from './device/device';
import type { DeviceViews } from './device/deviceViews';
import type { FirebaseClient } from './hub/firebaseClient';
import { createFirebaseHubClient } from './hub/firebaseHubClient';
import { createErrorReporter } from './utils/errorReporter';

interface EntryPointOptions {
  firebase: FirebaseClient;
  device: Device;
  views: DeviceViews;
}

export function registerApp({ firebase, device, views }: EntryPointOptions): void {
  const reportError = createErrorReporter((report) => console.warn(JSON.stringify(report)));
  const hub = createFirebaseHubClient(firebase, reportError);
  registerRootComponent(() => <App device={device} views={views} hub={hub} reportError={reportError} />);
}
