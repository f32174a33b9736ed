import { screen } from '@testing-library/react-native';
import { advanceAppTime, renderJoinedFakeHubApp } from '@tests/support/fakeHubApp';
import { pressButton } from '@tests/support/renderApp';
import { createPendingPromise } from '@tests/support/testServices';

jest.useFakeTimers();

describe('the toast', () => {
  // The home screen lists the file too, so these tests query the toast over another screen.
  async function renderOnLinksScreen() {
    const app = await renderJoinedFakeHubApp();
    await pressButton(/雲端連結/);
    return app;
  }

  it('retries a failed download on a tap', async () => {
    const { hub } = await renderOnLinksScreen();
    hub.downloadBytes.mockRejectedValueOnce(new Error('Connection reset'));
    hub.offerFile('講義.pdf');
    await advanceAppTime();

    await pressButton(/重新下載/);

    expect(screen.getByText('已存到書包・1 KB')).toBeOnTheScreen();
  });

  it.each([
    { sizeBytes: 300_000_000, expected: '檔案超過 200 MB，沒辦法接收' },
    { sizeBytes: 1_024, expected: '平板空間不夠，請先刪除一些檔案' },
  ])('shows $expected', async ({ sizeBytes, expected }) => {
    const { hub, device } = await renderOnLinksScreen();
    device.fileStore.getFreeBytes = () => 0;

    hub.offerFile('影片.mp4', sizeBytes);
    await advanceAppTime();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('a received file', () => {
  async function renderWithFile() {
    const app = await renderJoinedFakeHubApp();
    app.hub.offerFile('講義.pdf');
    await advanceAppTime();
    await pressButton('關閉');
    return app.device.fileSharing;
  }

  it('counts as new before it is opened', async () => {
    await renderWithFile();

    expect(screen.getByText('1 個新檔案')).toBeOnTheScreen();
  });

  it('does not count as new after it is opened', async () => {
    await renderWithFile();

    await pressButton('講義.pdf');

    expect(screen.queryByText('1 個新檔案')).toBeNull();
  });

  it('opens in the in-app viewer, without JavaScript, where the platform can display it', async () => {
    const { getViewerUri } = await renderWithFile();
    getViewerUri.mockResolvedValue('file:///schoolbag/1.pdf');

    await pressButton('講義.pdf');

    expect(screen.getByTestId('web-view').props).toMatchObject({
      source: { uri: 'file:///schoolbag/1.pdf' },
      javaScriptEnabled: false,
    });
  });

  it('opens once on a double tap', async () => {
    const { openFile } = await renderWithFile();
    openFile.mockImplementation(createPendingPromise);

    await pressButton('講義.pdf');
    await pressButton('講義.pdf');

    expect(openFile).toHaveBeenCalledTimes(1);
  });

  it('shows an error when openFile rejects', async () => {
    const { openFile } = await renderWithFile();
    openFile.mockRejectedValue(new Error('No activity'));

    await pressButton('講義.pdf');

    expect(screen.getByText('這個檔案打不開')).toBeOnTheScreen();
  });

  it('is shared from its menu', async () => {
    const { shareFile } = await renderWithFile();
    await pressButton('「講義.pdf」的更多選項');

    await pressButton('分享');

    expect(shareFile.mock.calls).toMatchObject([[{ fileName: '講義.pdf' }]]);
  });
});
