import { randomBytes } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { TEST_PORTS } from '@dev/emulators/ports';
import { forceQuitAndReopen, renderEmulatorApp, renderJoinedApp } from '@tests/support/emulatorApp';
import { startFaultyNetwork } from '@tests/support/faultyNetwork';
import { pressButton, selectTab, typeText } from '@tests/support/renderApp';

const MEGABYTE = 1024 * 1024;
const PDF_FILE = {
  fileName: '學習單.pdf',
  mimeType: 'application/pdf',
  content: new Uint8Array(randomBytes(5 * MEGABYTE)),
};

describe('acceptance check 9: file receipt', () => {
  async function joinBehindStorageProxy() {
    const network = await startFaultyNetwork(TEST_PORTS.storage);
    return { ...(await renderJoinedApp({ ports: { storage: network.port } })), network };
  }

  it('shows a toast with the size and a progress bar over another screen', async () => {
    const { teacher, network } = await joinBehindStorageProxy();
    await pressButton(/訊息/);
    network.stallConnections();

    await teacher.sendFile(PDF_FILE);

    expect(await screen.findByRole('progressbar', { name: '下載進度' })).toBeOnTheScreen();
    expect(screen.getByText('學習單.pdf')).toBeOnTheScreen();
    expect(screen.getByText('下載中・0 KB / 5.0 MB')).toBeOnTheScreen();
  });

  it('lists the file in Files and opens it', async () => {
    const { teacher, device } = await renderJoinedApp();
    await teacher.sendFile(PDF_FILE);
    await screen.findByText('已存到書包・5.0 MB');
    await pressButton('關閉');
    await pressButton('書包');
    await selectTab('檔案');

    await pressButton('學習單.pdf');

    expect(device.fileSharing.openFile.mock.calls).toMatchObject([
      [{ fileName: '學習單.pdf', mimeType: 'application/pdf' }],
    ]);
  });

  it('stores identical bytes on the retry of a response that ended at 3 MB', async () => {
    const { teacher, device, network, getAckStatuses } = await joinBehindStorageProxy();
    network.resetAfterBytes(3 * MEGABYTE);
    await teacher.sendFile(PDF_FILE);
    await waitFor(() => expect(getAckStatuses()).toEqual(['download_failed']));

    network.restoreNetwork();

    await waitFor(() => expect(getAckStatuses()).toEqual(['file_saved']));
    const comparisons = [...device.fileStore.contents.values()].map((bytes) =>
      Buffer.compare(bytes, PDF_FILE.content),
    );
    expect(comparisons).toEqual([0]);
  });
});

describe('acceptance check 11: note persistence', () => {
  it('keeps the title and text after a force-quit', async () => {
    const app = await renderEmulatorApp();
    await pressButton('書包');
    await pressButton('新增筆記');
    typeText('筆記標題', '光合作用');
    typeText('筆記內容', '<div>葉綠體吸收光能</div>');
    await screen.findByText('已儲存');

    await forceQuitAndReopen(app);
    await pressButton('書包');

    expect(screen.getByText('光合作用')).toBeOnTheScreen();
    expect(screen.getByText('葉綠體吸收光能')).toBeOnTheScreen();
  });
});
