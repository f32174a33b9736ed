import { screen } from '@testing-library/react-native';
import { TEST_PORTS } from '@dev/emulators/ports';
import { renderEmulatorApp } from '@tests/support/emulatorApp';
import { createEmulatorHubClient, startEmulatorClass } from '@tests/support/emulatorClass';
import { startFaultyNetwork } from '@tests/support/faultyNetwork';
import { pressButton, scanQrCode, selectTab, submitName, typeText } from '@tests/support/renderApp';

describe('acceptance check 1: empty first run', () => {
  async function openSchoolbagThroughManualEntry() {
    await renderEmulatorApp();
    await pressButton('手動輸入');
    await pressButton('書包');
  }

  it('has no recent classes', async () => {
    await renderEmulatorApp();

    expect(screen.getByText('加入過的課堂會出現在這裡')).toBeOnTheScreen();
  });

  it('shows the empty state of Notes', async () => {
    await openSchoolbagThroughManualEntry();

    expect(screen.getByText('還沒有筆記，點一下「＋」開始寫')).toBeOnTheScreen();
  });

  it('shows the empty state of Files', async () => {
    await openSchoolbagThroughManualEntry();

    await selectTab('檔案');

    expect(screen.getByText('還沒有收到檔案')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: invalid QR code', () => {
  it('rejects a plain URL and stays on the Join screen', async () => {
    await renderEmulatorApp();

    await scanQrCode('https://school.invalid/');

    expect(screen.getByText('這不是課堂的 QR Code')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '手動輸入' })).toBeOnTheScreen();
  });
});

describe('acceptance check 3: successful join', () => {
  it('shows the class name, the student name and the connected state', async () => {
    const { qrText } = await startEmulatorClass();
    await renderEmulatorApp();

    await scanQrCode(qrText);
    await submitName('小明');

    expect(await screen.findByText('已連線')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '七年甲班 數學' })).toBeOnTheScreen();
    expect(screen.getByText('小明')).toBeOnTheScreen();
  });

  it('finds the class from a host and code as people type them', async () => {
    const { joinCode } = await startEmulatorClass();
    await renderEmulatorApp();
    await pressButton('手動輸入');

    typeText('老師電腦的位址', ' http://127。0。0。1:8765/ ');
    typeText('加入代碼', `${joinCode.slice(0, 3)}-${joinCode.slice(3)}`);
    await pressButton('下一步');

    expect(await screen.findByRole('heading', { name: '七年甲班 數學' })).toBeOnTheScreen();
  });

  it('joins as one student when the first response is lost', async () => {
    const { qrText, getRoster } = await startEmulatorClass();
    const network = await startFaultyNetwork(TEST_PORTS.functions);
    await renderEmulatorApp({ ports: { functions: network.port } });
    await scanQrCode(qrText);
    await screen.findByLabelText('你的名字');
    network.dropResponses();
    await submitName('小明');
    await screen.findByText('找不到老師的電腦，請確認已連上教室的 Wi-Fi');
    const [{ studentId }] = getRoster();

    network.restoreNetwork();
    await pressButton('再試一次');

    await screen.findByText('已連線');
    expect(getRoster()).toMatchObject([{ studentId, name: '小明', status: 'active' }]);
  });
});

describe('acceptance check 4: duplicate name', () => {
  async function submitTakenName() {
    const { qrText, classId, joinCode } = await startEmulatorClass();
    await createEmulatorHubClient().joinClass({
      classId,
      joinCode,
      name: 'Amy',
      joinSecret: crypto.randomUUID(),
    });
    await renderEmulatorApp();
    await scanQrCode(qrText);
    await submitName(' ａｍｙ ');
    return screen.findByText('已經有人用這個名字了，試試加上座號。');
  }

  it('shows an error under the field', async () => {
    expect(await submitTakenName()).toBeOnTheScreen();
  });

  it('joins with a new name', async () => {
    await submitTakenName();

    await submitName('Amy 12');

    expect(await screen.findByText('已連線')).toBeOnTheScreen();
  });
});
