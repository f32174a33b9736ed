import {
  advanceTime,
  createPendingPromise,
  startJoinedServices,
  startTestServices,
} from '@tests/support/testServices';
import { listFiles } from './support/listFiles';

jest.useFakeTimers();

const MEGABYTE = 1024 * 1024;

function stallUntilAborted(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

describe('a download', () => {
  describe('whose response is shorter than the offered size', () => {
    async function startWithShortResponse() {
      const services = await startJoinedServices();
      services.hub.downloadBytes.mockResolvedValue(new Uint8Array(3 * MEGABYTE));

      services.hub.offerFile('講義.pdf', 5 * MEGABYTE);
      await advanceTime();
      return services;
    }

    it('fails', async () => {
      const services = await startWithShortResponse();

      expect(listFiles(services)).toMatchObject([{ status: 'failed' }]);
    });

    it('leaves no partial file', async () => {
      const { device } = await startWithShortResponse();

      expect(device.fileStore.contents.size).toBe(0);
    });
  });

  it('fails after 15 s without progress', async () => {
    const services = await startJoinedServices();
    services.hub.downloadBytes.mockImplementation(stallUntilAborted);
    services.hub.offerFile('講義.pdf');
    await advanceTime();

    services.hub.disconnectNetwork();
    await advanceTime(15_000);

    expect(listFiles(services)).toMatchObject([{ status: 'failed' }]);
  });

  it('stays queued while an earlier download runs', async () => {
    const { hub } = await startJoinedServices();
    hub.downloadBytes.mockImplementation(stallUntilAborted);

    hub.offerFile('一.pdf');
    hub.offerFile('二.pdf');
    await advanceTime();

    expect(hub.downloadBytes.mock.calls.map(([url]) => url)).toEqual(['transfer-1']);
  });

  it('finishes all five files without a tap when the link drops during the third', async () => {
    const services = await startJoinedServices();
    const { hub } = services;
    hub.downloadBytes
      .mockResolvedValueOnce(new Uint8Array(1_024))
      .mockResolvedValueOnce(new Uint8Array(1_024));
    hub.downloadBytes.mockImplementationOnce(async (_url, { onProgress }) => {
      onProgress(614);
      hub.disconnectNetwork();
      throw new Error('Connection reset');
    });
    const fileNames = ['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf'];
    fileNames.forEach((fileName) => hub.offerFile(fileName));
    await advanceTime(60_000);

    hub.restoreNetwork();
    await advanceTime(10_000);

    expect(listFiles(services)).toMatchObject(fileNames.map((fileName) => ({ fileName, status: 'done' })));
  });

  it('is retried automatically only twice on a working connection', async () => {
    const { hub } = await startJoinedServices();
    hub.downloadBytes.mockRejectedValue(new Error('Status 404'));

    hub.offerFile('講義.pdf');
    await advanceTime(120_000);

    expect(hub.downloadBytes).toHaveBeenCalledTimes(3);
  });

  describe('that a force-quit interrupted', () => {
    async function relaunchDuringDownload() {
      const { hub, device } = await startJoinedServices();
      hub.downloadBytes.mockImplementation(createPendingPromise);
      hub.offerFile('講義.pdf');
      await advanceTime();
      hub.disconnectNetwork();
      // restartServices() would call dispose(), which cancels the download.
      return startTestServices({ hub, device });
    }

    it('is failed at launch', async () => {
      const services = await relaunchDuringDownload();

      expect(listFiles(services)).toMatchObject([{ status: 'failed' }]);
    });

    it('has its partial file deleted at launch', async () => {
      const { device } = await relaunchDuringDownload();

      expect(device.fileStore.contents.size).toBe(0);
    });
  });

  it('is cancelled when the student deletes the file', async () => {
    const services = await startJoinedServices();
    services.hub.downloadBytes.mockImplementation(stallUntilAborted);
    services.hub.offerFile('講義.pdf');
    await advanceTime();

    await services.files.deleteFile(listFiles(services)[0]);
    await advanceTime();

    expect(services.device.fileStore.contents.size).toBe(0);
  });
});
