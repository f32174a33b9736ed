import { screen } from '@testing-library/react-native';
import { createRefusal } from '@tests/support/fakeHub';
import {
  advanceAppTime,
  renderFakeHubApp,
  renderJoinedFakeHubApp,
  TEST_QR_TEXT,
} from '@tests/support/fakeHubApp';
import { createFakeViews } from '@tests/support/fakeViews';
import { pressButton, scanQrCode, submitName, typeText } from '@tests/support/renderApp';
import { createPendingPromise } from '@tests/support/testServices';

jest.useFakeTimers();

const HUB_NOT_FOUND_TEXT = '找不到老師的電腦，請確認已連上教室的 Wi-Fi';
const STALE_CODE_TEXT = '加入代碼已經換了，請重新掃描老師的 QR Code';

describe('the scanner', () => {
  it.each([
    { status: 'requestable', label: '開啟相機', action: 'requestPermission' },
    { status: 'blocked', label: '開啟設定', action: 'openSettings' },
  ])('offers $action when the camera permission is $status', async ({ status, label, action }) => {
    const { views } = await renderFakeHubApp({ views: createFakeViews(status) });

    await pressButton(label);

    expect(views.cameraPermission[action]).toHaveBeenCalledTimes(1);
  });

  it('shows the hub_offline error after a timeout of 5 s', async () => {
    const { hub } = await renderFakeHubApp();
    hub.client.findClass.mockImplementation(createPendingPromise);

    await scanQrCode(TEST_QR_TEXT);
    await advanceAppTime(5_000);

    expect(screen.getByText(HUB_NOT_FOUND_TEXT)).toBeOnTheScreen();
  });

  it('sends one lookup while a code stays in view', async () => {
    const { hub } = await renderFakeHubApp();
    hub.client.findClass.mockImplementation(createPendingPromise);

    await scanQrCode(TEST_QR_TEXT);
    await scanQrCode(TEST_QR_TEXT);

    expect(hub.client.findClass).toHaveBeenCalledTimes(1);
  });

  it('reports a stale code again without a second lookup', async () => {
    const { hub } = await renderFakeHubApp();
    hub.client.findClass.mockRejectedValue(createRefusal('invalid_code'));
    await scanQrCode(TEST_QR_TEXT);
    await advanceAppTime(60_000);

    await scanQrCode(TEST_QR_TEXT);

    expect(screen.getByText(STALE_CODE_TEXT)).toBeOnTheScreen();
    expect(hub.client.findClass).toHaveBeenCalledTimes(1);
  });
});

describe('manual entry', () => {
  async function submitManualEntry(hostText, codeText) {
    await pressButton('手動輸入');
    typeText('老師電腦的位址', hostText);
    typeText('加入代碼', codeText);
    await pressButton('下一步');
  }

  it.each([
    { hostText: '', codeText: '418203', expected: '請輸入老師電腦的位址。' },
    { hostText: '老師', codeText: '418203', expected: '位址只會有數字、英文字母和「.」，請再對一次。' },
    { hostText: '127.0.0.1', codeText: '4182', expected: '加入代碼是 6 位數字。' },
  ])('shows $expected', async ({ hostText, codeText, expected }) => {
    await renderFakeHubApp();

    await submitManualEntry(hostText, codeText);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    { reason: 'invalid_code', expected: '找不到這堂課，請再對一次位址和加入代碼。' },
    { reason: 'rate_limited', expected: '輸入錯誤太多次了，請過幾分鐘再試。' },
    { reason: 'hub_offline', expected: HUB_NOT_FOUND_TEXT },
  ])('shows the error for $reason', async ({ reason, expected }) => {
    const { hub } = await renderFakeHubApp();
    hub.client.findClass.mockRejectedValue(createRefusal(reason));

    await submitManualEntry('127.0.0.1', '418203');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the typed values for a second attempt', async () => {
    const { hub } = await renderFakeHubApp();
    hub.client.findClass.mockRejectedValue(createRefusal('hub_offline'));
    await submitManualEntry('127。0。0。1', '０１８ ２０３');

    await pressButton('下一步');

    expect(hub.client.findClass).toHaveBeenNthCalledWith(2, { hubHost: '127.0.0.1', joinCode: '018203' });
  });
});

describe('the Name screen', () => {
  async function openNameScreen() {
    const app = await renderFakeHubApp();
    await scanQrCode(TEST_QR_TEXT);
    return app;
  }

  it.each([
    { name: '\u3000', expected: '請輸入你的名字。' },
    { name: '明'.repeat(21), expected: '名字最多 20 個字。' },
    { name: '小\u202E明', expected: '名字裡有不能使用的符號，請重新輸入。' },
  ])('shows $expected', async ({ name, expected }) => {
    await openNameScreen();

    await submitName(name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the error for class_full', async () => {
    const { hub } = await openNameScreen();
    hub.client.joinClass.mockRejectedValue(createRefusal('class_full'));

    await submitName('小明');

    expect(screen.getByText('這堂課的人數已經滿了，請告訴老師。')).toBeOnTheScreen();
  });

  it('does not control or limit the input during a Zhuyin composition at 19 characters', async () => {
    await openNameScreen();

    typeText('你的名字', `${'小'.repeat(19)}ㄇㄧㄥˊ`);

    const { value, maxLength, defaultValue } = screen.getByLabelText('你的名字').props;
    expect([value, maxLength, defaultValue]).toEqual([undefined, undefined, undefined]);
  });
});

describe('a recent class', () => {
  async function renderAfterLeaving() {
    const app = await renderJoinedFakeHubApp();
    await pressButton('離開課堂');
    await pressButton('離開');
    return app;
  }

  it('opens the Name screen with an empty name', async () => {
    await renderAfterLeaving();

    await pressButton(/七年甲班 數學/);

    expect(screen.getByLabelText('你的名字')).toHaveDisplayValue('');
  });

  it('shows the stale_code error when its join code was rotated', async () => {
    const { hub } = await renderAfterLeaving();
    hub.client.findClass.mockRejectedValue(createRefusal('invalid_code'));

    await pressButton(/七年甲班 數學/);

    expect(screen.getByText(STALE_CODE_TEXT)).toBeOnTheScreen();
  });
});
