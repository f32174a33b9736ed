import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '@tests/support/fakeDevice';
import {
  advanceAppTime,
  renderFakeHubApp,
  renderJoinedFakeHubApp,
  TEST_QR_TEXT,
} from '@tests/support/fakeHubApp';
import { joinByQrCode, pressButton, typeText } from '@tests/support/renderApp';

jest.useFakeTimers();

it('announces a change of the connection state', async () => {
  const { hub } = await renderJoinedFakeHubApp();

  hub.disconnectNetwork();
  await advanceAppTime(20_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('重新連線中…');
});

describe('a shared tablet', () => {
  async function renderAfterSleep() {
    const app = await renderJoinedFakeHubApp();
    jest.setSystemTime(Date.now() + 600_000);
    await act(async () => app.device.setForeground(true));
    return app;
  }

  it('leaves no name or message of the previous student in the back stack', async () => {
    await renderJoinedFakeHubApp();
    await pressButton(/訊息/);
    typeText('傳訊息給老師', '我肚子痛');
    await pressButton('傳送');
    await advanceAppTime();
    await pressButton('返回');
    await pressButton('離開課堂');
    await pressButton('離開');

    await joinByQrCode(TEST_QR_TEXT, '小華');
    await pressButton(/訊息/);

    // Hidden elements include every route that is still in the back stack.
    expect(screen.queryByText(/我肚子痛|小明/, { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the class covered by the identity overlay when Back is pressed', async () => {
    const { views } = await renderAfterSleep();

    act(views.pressBack);

    expect(screen.getByText('你是小明嗎？')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /訊息/ })).toBeNull();
  });

  it.each([
    { answer: '是我，回到課堂', expectedButton: '離開課堂' },
    { answer: '不是，換我加入', expectedButton: '手動輸入' },
  ])('shows the screen with $expectedButton after $answer is pressed', async ({ answer, expectedButton }) => {
    await renderAfterSleep();

    await pressButton(answer);

    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});

describe('an unexpected error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  it('during start-up shows a restart button that starts the app', async () => {
    const device = createFakeDevice();
    const multiGet = jest.spyOn(device.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
    await renderFakeHubApp({ device });
    multiGet.mockRestore();

    await pressButton('重新啟動');

    expect(await screen.findByRole('button', { name: '手動輸入' })).toBeOnTheScreen();
  });

  it('in a screen stops a running capture', async () => {
    const { hub, device, views } = await renderJoinedFakeHubApp();
    hub.requestCapture();
    await advanceAppTime();
    await pressButton('開始分享');
    views.RichEditor = () => {
      throw new Error('Render failure');
    };

    await pressButton('寫筆記');

    expect(screen.getByText('同窗出了一點問題')).toBeOnTheScreen();
    expect(device.screenCapture.isCapturing).toBe(false);
  });
});
