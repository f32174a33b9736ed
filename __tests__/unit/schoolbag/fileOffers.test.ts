import { createFakeHub, TEST_CLASS } from '@tests/support/fakeHub';
import { advanceTime, restartServices, startJoinedServices } from '@tests/support/testServices';
import { listFiles } from './support/listFiles';

jest.useFakeTimers();

const MEGABYTE = 1024 * 1024;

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

  it('is downloaded by a student who joins later', async () => {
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
