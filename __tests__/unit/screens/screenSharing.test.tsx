import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '@tests/support/fakeDevice';
import { advanceAppTime, renderJoinedFakeHubApp } from '@tests/support/fakeHubApp';
import { createFakeScreenCapture } from '@tests/support/fakeScreenCapture';
import { pressButton, typeText } from '@tests/support/renderApp';
import { getChunkImages } from '@tests/support/watchQueries';

jest.useFakeTimers();
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderWithRequest({ mode, captureScope } = {}) {
  const device = { ...createFakeDevice(), screenCapture: createFakeScreenCapture({ captureScope }) };
  const app = await renderJoinedFakeHubApp({ device });
  const commandId = app.hub.requestCapture(mode);
  await advanceAppTime();
  return { ...app, commandId };
}

describe('the consent sheet', () => {
  it.each([
    { mode: 'presenting', expected: '老師和全班同學會看到你的畫面' },
    { mode: 'demo', expected: '老師會看到你的畫面，也可能放到大螢幕上' },
    { captureScope: 'screen', expected: '整個螢幕都會分享，包括其他 App 和通知' },
    { captureScope: 'app', expected: '只會分享同窗的畫面，不包括其他 App' },
  ])('shows $expected', async ({ expected, ...options }) => {
    await renderWithRequest(options);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('declines on Back', async () => {
    const { hub, views, commandId } = await renderWithRequest();

    await act(async () => views.pressBack());

    expect(hub.getAckStatus(commandId)).toBe('capture_denied');
  });
});

describe('the banner', () => {
  async function renderCapturing() {
    const app = await renderWithRequest();
    await pressButton('開始分享');
    return app;
  }

  it('shows the elapsed time', async () => {
    await renderCapturing();

    await advanceAppTime(14_000);

    expect(screen.getByText('00:14')).toBeOnTheScreen();
  });

  it('stops capture from above an open sheet', async () => {
    const { device } = await renderCapturing();
    await pressButton('離開課堂');

    await pressButton('停止分享螢幕');

    expect(device.screenCapture.isCapturing).toBe(false);
  });

  it('is replaced by a notice when the system ends capture', async () => {
    const { device } = await renderCapturing();

    await act(async () => device.screenCapture.endFromSystem());

    expect(screen.queryByText('螢幕分享中')).toBeNull();
    expect(screen.getByText('螢幕分享已停止')).toBeOnTheScreen();
  });

  it('is announced', async () => {
    await renderCapturing();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('螢幕分享中');
  });
});

describe('the Watch screen', () => {
  async function renderWatching() {
    const app = await renderJoinedFakeHubApp();
    app.hub.startRelay();
    await advanceAppTime();
    return app;
  }

  it('shows the presenter name while it waits for the first frame', async () => {
    await renderWatching();

    expect(screen.getByText('正在等 小美 的畫面')).toBeOnTheScreen();
  });

  it('keeps the device awake', async () => {
    useKeepAwake.mockClear();

    await renderWatching();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('stays open on Back', async () => {
    const { views } = await renderWatching();

    act(views.pressBack);

    expect(screen.getByText('小美 正在分享')).toBeOnTheScreen();
  });

  it('can be left after 15 s without a frame', async () => {
    await renderWatching();
    await advanceAppTime(15_000);

    await pressButton('先離開畫面');

    expect(screen.getByRole('button', { name: '離開課堂' })).toBeOnTheScreen();
  });

  it('renders only the chunk that changed', async () => {
    const { hub } = await renderWatching();
    await act(async () => hub.publishFrame(['AAAA', 'BBBB', 'CCCC']));
    act(() => getChunkImages().forEach((image) => image.props.onDisplay()));
    const renderImage = jest.spyOn(Image.prototype, 'render');

    await act(async () => hub.publishFrame(['AAAA', 'DDDD', 'CCCC']));

    expect(renderImage.mock.contexts.map(({ props }) => props.source.uri)).toEqual([
      'data:image/jpeg;base64,DDDD',
    ]);
  });

  it('continues a note from its panel in the full editor when the relay ends', async () => {
    const { hub } = await renderWatching();
    await pressButton('寫筆記');
    typeText('筆記標題', '小美的解法');

    hub.stopRelay();
    await advanceAppTime();

    expect(screen.queryByText('小美 正在分享')).toBeNull();
    expect(screen.getByLabelText('筆記標題')).toHaveDisplayValue('小美的解法');
  });
});
