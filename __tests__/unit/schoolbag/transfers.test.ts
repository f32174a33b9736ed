import { createFakeHub, TEST_CLASS } from '@tests/support/fakeHub';
import {
  advanceTime,
  createPendingPromise,
  restartServices,
  startJoinedServices,
  startTestServices,
} from '@tests/support/testServices';

jest.useFakeTimers();

const MEGABYTE = 1024 * 1024;

function listFiles({ files }) {
  return [...files.store.getState().files].reverse();
}

function stallUntilAborted(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

describe('an offer', () => {
  it('is acknowledged as file_saved after the download', async () => {
    const { hub } = await startJoinedServices();

    const commandId = hub.offerFile('講義.pdf');
    await advanceTime();

    expect(hub.getAckStatus(commandId)).toBe('file_saved');
  });

  it('is refused without a download above 200 MB', async () => {
    const { hub } = await startJoinedServices();

    const commandId = hub.offerFile('影片.mp4', 200 * MEGABYTE + 1);
    await advanceTime();

    expect(hub.getAckStatus(commandId)).toBe('file_too_large');
    expect(hub.downloadBytes).not.toHaveBeenCalled();
  });

  it.each([
    { freeBytes: 51 * MEGABYTE - 1, expected: 'no_space' },
    { freeBytes: 51 * MEGABYTE, expected: 'file_saved' },
  ])('of 1 MB is acknowledged as $expected with $freeBytes bytes free', async ({ freeBytes, expected }) => {
    const { hub, device } = await startJoinedServices();
    device.fileStore.getFreeBytes = () => freeBytes;

    const commandId = hub.offerFile('講義.pdf', MEGABYTE);
    await advanceTime();

    expect(hub.getAckStatus(commandId)).toBe(expected);
  });

  it('reaches a late joiner', async () => {
    const hub = createFakeHub();
    hub.offerFile('講義.pdf');

    const services = await startJoinedServices({ hub });

    expect(listFiles(services)).toMatchObject([{ fileName: '講義.pdf', status: 'done' }]);
  });

  it('is downloaded once when the teacher repeats it', async () => {
    const { hub } = await startJoinedServices();

    hub.offerFile('講義.pdf');
    hub.sendCommand('file_offer', { transferId: 'transfer-1' });
    await advanceTime();

    expect(hub.downloadBytes).toHaveBeenCalledTimes(1);
  });

  it('is received after its transfer document was unreadable for a minute', async () => {
    const { hub } = await startJoinedServices();
    const fetchTransfer = jest
      .spyOn(hub.connections[0], 'fetchTransfer')
      .mockRejectedValue(new Error('Unavailable'));
    const commandId = hub.offerFile('講義.pdf');
    await advanceTime(60_000);

    fetchTransfer.mockRestore();
    await advanceTime(5_000);

    expect(hub.getAckStatus(commandId)).toBe('file_saved');
  });

  it('is downloaded again when the teacher repeats it after the file was deleted', async () => {
    const services = await startJoinedServices();
    services.hub.offerFile('講義.pdf');
    await advanceTime();
    await services.files.deleteFile(listFiles(services)[0]);

    services.hub.sendCommand('file_offer', { transferId: 'transfer-1' });
    await advanceTime();

    expect(listFiles(services)).toMatchObject([{ fileName: '講義.pdf', status: 'done' }]);
  });

  it('stays deleted when the teacher had repeated it before', async () => {
    const services = await startJoinedServices();
    services.hub.offerFile('講義.pdf');
    await advanceTime();
    services.hub.sendCommand('file_offer', { transferId: 'transfer-1' });
    await advanceTime();

    await services.files.deleteFile(listFiles(services)[0]);
    await advanceTime(10_000);

    expect(listFiles(services)).toEqual([]);
  });

  it('stays deleted after a restart and a new join', async () => {
    const services = await startJoinedServices();
    services.hub.offerFile('講義.pdf');
    await advanceTime();
    await services.files.deleteFile(listFiles(services)[0]);
    services.session.leaveClass();
    await advanceTime();

    const restartedServices = await restartServices(services);
    await restartedServices.join.joinClass(TEST_CLASS, '小明');
    await advanceTime();

    expect(listFiles(restartedServices)).toEqual([]);
    expect(services.device.fileStore.contents.size).toBe(0);
  });

  it.each(['第1課:水/空氣?', '[講義]', '../../講義', '學'.repeat(100)])(
    'named %s.pdf is saved twice under two names',
    async (baseName) => {
      const services = await startJoinedServices();

      services.hub.offerFile(`${baseName}.pdf`);
      services.hub.offerFile(`${baseName}.pdf`);
      await advanceTime();

      expect(listFiles(services)).toMatchObject([
        { fileName: `${baseName}.pdf`, status: 'done' },
        { fileName: `${baseName} (2).pdf`, status: 'done' },
      ]);
    },
  );
});

describe('a download', () => {
  it('fails and leaves no file when the response is shorter than the offer', async () => {
    const services = await startJoinedServices();
    services.hub.downloadBytes.mockResolvedValue(new Uint8Array(3 * MEGABYTE));

    services.hub.offerFile('講義.pdf', 5 * MEGABYTE);
    await advanceTime();

    expect(listFiles(services)).toMatchObject([{ status: 'failed' }]);
    expect(services.device.fileStore.contents.size).toBe(0);
  });

  it('fails after 15 s without progress', async () => {
    const services = await startJoinedServices();
    services.hub.downloadBytes.mockImplementation(stallUntilAborted);
    services.hub.offerFile('講義.pdf');
    await advanceTime();

    services.hub.cutNetwork();
    await advanceTime(15_000);

    expect(listFiles(services)).toMatchObject([{ status: 'failed' }]);
  });

  it('waits for the one before it', async () => {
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
      hub.cutNetwork();
      throw new Error('Connection reset');
    });
    const fileNames = ['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf'];
    fileNames.forEach((fileName) => hub.offerFile(fileName));
    await advanceTime(60_000);

    hub.restoreNetwork();
    await advanceTime(10_000);

    expect(listFiles(services)).toMatchObject(fileNames.map((fileName) => ({ fileName, status: 'done' })));
  });

  it('is retried by itself only twice on a working connection', async () => {
    const { hub } = await startJoinedServices();
    hub.downloadBytes.mockRejectedValue(new Error('Status 404'));

    hub.offerFile('講義.pdf');
    await advanceTime(120_000);

    expect(hub.downloadBytes).toHaveBeenCalledTimes(3);
  });

  it('is failed at launch, and its partial file deleted, when a force-quit interrupted it', async () => {
    const { hub, device } = await startJoinedServices();
    hub.downloadBytes.mockImplementation(createPendingPromise);
    hub.offerFile('講義.pdf');
    await advanceTime();
    hub.cutNetwork();

    const services = await startTestServices({ hub, device });

    expect(listFiles(services)).toMatchObject([{ status: 'failed' }]);
    expect(device.fileStore.contents.size).toBe(0);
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

it.each([
  { typedName: '第一課', expected: '第一課.pdf' },
  { typedName: ' 第一課.PDF ', expected: '第一課.PDF' },
  { typedName: '習題', expected: '習題 (2).pdf' },
  { typedName: '講義', expected: '講義.pdf' },
])('renames 講義.pdf to $expected when "$typedName" is typed', async ({ typedName, expected }) => {
  const services = await startJoinedServices();
  services.hub.offerFile('講義.pdf');
  services.hub.offerFile('習題.pdf');
  await advanceTime();

  await services.files.renameFile(listFiles(services)[0], typedName);

  expect(listFiles(services)[0].fileName).toBe(expected);
});
