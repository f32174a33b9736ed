import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';

import type { ScreenCapture } from '@/device/screenCapture';

import { ScreenShare, TIMER_TASK_KEY } from '../../../modules/screen-share';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;
/** AppState is `active` from the start of the app switch animation, which still shows the previous app. */
const APP_SWITCH_DURATION_MS = 1_000;

async function prepareCapture(signal: AbortSignal): Promise<void> {
  if (Platform.OS !== 'android') return;
  // A system dialog pauses the activity, and with it the heartbeat timer, so the task starts first.
  await ScreenShare.startTimerTask();
  if (Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL && !signal.aborted) {
    // A refusal does not prevent capture. It makes hasBackgroundIndicator() false.
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** In the foreground the indicator is CaptureBanner. */
function isIndicatorVisible(): boolean {
  return AppState.currentState === 'active' || ScreenShare.hasBackgroundIndicator();
}

/** Call once, at start-up: it registers the Android headless task. */
export function createExpoScreenCapture(): ScreenCapture {
  let startController: AbortController | undefined;
  let indicatorVisibleSince: number | null = -Infinity;

  function canSendFrame(): boolean {
    if (!isIndicatorVisible()) {
      indicatorVisibleSince = null;
      return false;
    }
    if (ScreenShare.captureScope === 'app') return true;
    indicatorVisibleSince ??= performance.now();
    return performance.now() - indicatorVisibleSince >= APP_SWITCH_DURATION_MS;
  }

  if (Platform.OS === 'android') {
    // The promise never settles, because the native module finishes the task.
    AppRegistry.registerHeadlessTask(TIMER_TASK_KEY, () => () => new Promise(() => {}));
  }

  return {
    captureScope: ScreenShare.captureScope,

    async startCapture(notificationLabels) {
      startController = new AbortController();
      const { signal } = startController;
      await Promise.race([prepareCapture(signal), waitForAbort(signal)]);
      return signal.aborted ? 'cancelled' : ScreenShare.startCapture(notificationLabels);
    },

    async captureFrame(options) {
      if (canSendFrame()) {
        const frame = await ScreenShare.captureFrame(options);
        // The app can enter the background during encoding, and the frame can then show another app.
        if (canSendFrame()) return frame;
      }
      await ScreenShare.skipFrame();
      return null;
    },

    stopCapture() {
      startController?.abort();
      return ScreenShare.stopCapture();
    },

    addEndListener(listener) {
      const subscription = ScreenShare.addListener('onScreenShareEnded', listener);
      return () => subscription.remove();
    },
  };
}
