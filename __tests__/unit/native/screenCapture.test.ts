import { requireNativeModule } from 'expo';
import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';

import { createExpoScreenCapture } from '@/device/expo/screenCapture';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  AppState: {},
  PermissionsAndroid: { request: jest.fn() },
  Platform: {},
}));
jest.mock('expo', () => {
  const nativeModules = {
    ScreenShare: {
      captureScope: 'screen',
      addListener: jest.fn(),
      captureFrame: jest.fn(),
      hasBackgroundIndicator: jest.fn(),
      skipFrame: jest.fn(),
      startCapture: jest.fn(),
      startTimerTask: jest.fn(),
      stopCapture: jest.fn(),
    },
  };
  return { requireNativeModule: (name) => nativeModules[name] };
});

const LABELS = { channelName: '螢幕分享', title: '螢幕分享中', body: '老師看得到', stopAction: '停止' };
const OPTIONS = { maxDimension: 640, quality: 0.6, chunkWidth: 320, chunkHeight: 160 };
const FRAME = { width: 320, height: 160, chunks: ['jpeg'] };

const nativeModule = requireNativeModule('ScreenShare');

/** Resolves, once the dialog is open, with the function that answers it. */
function waitForPermissionDialog() {
  return new Promise((resolve) => {
    PermissionsAndroid.request.mockImplementationOnce(
      () => new Promise((answerDialog) => resolve(answerDialog)),
    );
  });
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 33 });
  AppState.currentState = 'active';
  nativeModule.captureScope = 'screen';
  nativeModule.startCapture.mockResolvedValue('started');
  nativeModule.captureFrame.mockResolvedValue(FRAME);
  nativeModule.hasBackgroundIndicator.mockReturnValue(false);
});

describe('createExpoScreenCapture', () => {
  it('exposes the native captureScope', () => {
    expect(createExpoScreenCapture().captureScope).toBe('screen');
  });

  it('registers the timer task on Android', () => {
    createExpoScreenCapture();

    expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith('ScreenShareTimers', expect.any(Function));
  });

  it('leaves the timer task pending', async () => {
    createExpoScreenCapture();
    const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
    const onSettled = jest.fn();

    getTask()().finally(onSettled);
    await flushMicrotasks();

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('registers no task on iOS', () => {
    Platform.OS = 'ios';

    createExpoScreenCapture();

    expect(AppRegistry.registerHeadlessTask).not.toHaveBeenCalled();
  });
});

describe('startCapture', () => {
  it.each(['started', 'denied', 'cancelled'])('resolves the native result %s', async (result) => {
    nativeModule.startCapture.mockResolvedValue(result);

    await expect(createExpoScreenCapture().startCapture(LABELS)).resolves.toBe(result);
  });

  it('passes the notification labels to the native module', async () => {
    await createExpoScreenCapture().startCapture(LABELS);

    expect(nativeModule.startCapture).toHaveBeenCalledWith(LABELS);
  });

  it('rejects on a native fault', async () => {
    nativeModule.startCapture.mockRejectedValue(new Error('SecurityException'));

    await expect(createExpoScreenCapture().startCapture(LABELS)).rejects.toThrow('SecurityException');
  });

  it.each([
    ['android', 33, [['android.permission.POST_NOTIFICATIONS']]],
    ['android', 32, []],
    ['ios', '27.0', []],
  ])('on %s %s requests the permissions %j', async (OS, Version, expectedCalls) => {
    Object.assign(Platform, { OS, Version });

    await createExpoScreenCapture().startCapture(LABELS);

    expect(PermissionsAndroid.request.mock.calls).toEqual(expectedCalls);
  });

  it('starts the timer task before the permission dialog opens', async () => {
    createExpoScreenCapture().startCapture(LABELS);

    await waitForPermissionDialog();

    expect(nativeModule.startTimerTask).toHaveBeenCalledTimes(1);
  });

  it('starts capture when the student refuses notifications', async () => {
    PermissionsAndroid.request.mockResolvedValue('denied');

    await expect(createExpoScreenCapture().startCapture(LABELS)).resolves.toBe('started');
  });
});

describe('stopCapture', () => {
  it('stops the native capture', async () => {
    await createExpoScreenCapture().stopCapture();

    expect(nativeModule.stopCapture).toHaveBeenCalledTimes(1);
  });

  it('cancels the start while the permission dialog is still open', async () => {
    const screenCapture = createExpoScreenCapture();
    const startResult = screenCapture.startCapture(LABELS);
    await waitForPermissionDialog();

    await screenCapture.stopCapture();

    await expect(startResult).resolves.toBe('cancelled');
  });

  it('prevents the consent dialog when the permission dialog is answered afterwards', async () => {
    const screenCapture = createExpoScreenCapture();
    screenCapture.startCapture(LABELS);
    const answerDialog = await waitForPermissionDialog();

    await screenCapture.stopCapture();
    answerDialog('granted');
    await flushMicrotasks();

    expect(nativeModule.startCapture).not.toHaveBeenCalled();
  });

  it('prevents the permission dialog when it directly follows the start', async () => {
    const screenCapture = createExpoScreenCapture();

    await Promise.all([screenCapture.startCapture(LABELS), screenCapture.stopCapture()]);

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('does not cancel a later start', async () => {
    const screenCapture = createExpoScreenCapture();
    await screenCapture.startCapture(LABELS);

    await screenCapture.stopCapture();

    await expect(screenCapture.startCapture(LABELS)).resolves.toBe('started');
  });
});

describe('captureFrame', () => {
  it('passes the options to the native module', async () => {
    await createExpoScreenCapture().captureFrame(OPTIONS);

    expect(nativeModule.captureFrame).toHaveBeenCalledWith(OPTIONS);
  });

  it.each([
    ['active', false, FRAME],
    ['background', true, FRAME],
    ['background', false, null],
    ['inactive', false, null],
  ])(
    'with appState=%s and hasBackgroundIndicator=%s resolves %j',
    async (appState, hasIndicator, expected) => {
      AppState.currentState = appState;
      nativeModule.hasBackgroundIndicator.mockReturnValue(hasIndicator);

      await expect(createExpoScreenCapture().captureFrame(OPTIONS)).resolves.toBe(expected);
    },
  );

  it('encodes nothing without a visible indicator', async () => {
    AppState.currentState = 'background';

    await createExpoScreenCapture().captureFrame(OPTIONS);

    expect(nativeModule.captureFrame).not.toHaveBeenCalled();
  });

  it('restarts the native watchdog without a visible indicator', async () => {
    AppState.currentState = 'background';

    await createExpoScreenCapture().captureFrame(OPTIONS);

    expect(nativeModule.skipFrame).toHaveBeenCalledTimes(1);
  });

  describe('after a return from the background without an indicator', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it.each([
      ['screen', 999, null],
      ['screen', 1_000, FRAME],
      ['app', 0, FRAME],
    ])('with captureScope=%s and elapsedMs=%d resolves %j', async (captureScope, elapsedMs, expected) => {
      nativeModule.captureScope = captureScope;
      const screenCapture = createExpoScreenCapture();
      AppState.currentState = 'background';
      await screenCapture.captureFrame(OPTIONS);
      AppState.currentState = 'active';
      await screenCapture.captureFrame(OPTIONS);

      jest.advanceTimersByTime(elapsedMs);

      await expect(screenCapture.captureFrame(OPTIONS)).resolves.toBe(expected);
    });
  });

  describe('when the app enters the background during encoding', () => {
    beforeEach(() => {
      nativeModule.captureFrame.mockImplementation(async () => {
        AppState.currentState = 'background';
        return FRAME;
      });
    });

    it('discards the frame', async () => {
      await expect(createExpoScreenCapture().captureFrame(OPTIONS)).resolves.toBeNull();
    });

    it('marks the frame as skipped, so that the next call encodes again', async () => {
      await createExpoScreenCapture().captureFrame(OPTIONS);

      expect(nativeModule.skipFrame).toHaveBeenCalledTimes(1);
    });
  });
});

describe('addEndListener', () => {
  it('subscribes to onScreenShareEnded', () => {
    const listener = jest.fn();

    createExpoScreenCapture().addEndListener(listener);

    expect(nativeModule.addListener).toHaveBeenCalledWith('onScreenShareEnded', listener);
  });

  it('returns a function that removes the subscription', () => {
    const subscription = { remove: jest.fn() };
    nativeModule.addListener.mockReturnValue(subscription);
    const removeListener = createExpoScreenCapture().addEndListener(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
