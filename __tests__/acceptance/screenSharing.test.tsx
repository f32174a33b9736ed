import { screen, waitFor } from '@testing-library/react-native';
import { collection, getDocs } from 'firebase/firestore';
import { getChunksPath } from '@protocol/paths';
import { renderEmulatorApp, renderJoinedApp, waitForListeners } from '@tests/support/emulatorApp';
import { startEmulatorClass } from '@tests/support/emulatorClass';
import { getChunkImages } from '@tests/support/watchQueries';
import { joinByQrCode, pressButton } from '@tests/support/renderApp';

/** Testing Library sends events only to the app that was rendered last. Earlier apps keep running. */
async function acceptCapture() {
  await screen.findByRole('button', { name: '開始分享' });
  await pressButton('開始分享');
}

async function readChunks({ session, classId }, { studentId }) {
  const { docs } = await getDocs(collection(session.firestore, getChunksPath(classId, studentId)));
  return docs.map((snapshot) => snapshot.data());
}

function waitForStoredFrame(app) {
  return waitFor(async () => expect(await readChunks(app, app.student)).not.toHaveLength(0));
}

describe('acceptance check 5: presenter capture', () => {
  async function startPresenting() {
    const app = await renderJoinedApp();
    const readOwnChunks = () => readChunks(app, app.student);
    const request = await app.teacher.startPresenter(app.student);
    await acceptCapture();
    await waitForStoredFrame(app);
    return { ...app, request, readOwnChunks };
  }

  it('shows the banner', async () => {
    await startPresenting();

    expect(screen.getByText('螢幕分享中')).toBeOnTheScreen();
  });

  it('sends the hub frames of 1280 px', async () => {
    const { readOwnChunks } = await startPresenting();

    expect((await readOwnChunks())[0]).toMatchObject({
      mode: 'presenting',
      frameWidth: 1280,
      frameHeight: 960,
    });
  });

  it('removes the banner and the stored frame after capture_stop', async () => {
    const { teacher, request, readOwnChunks } = await startPresenting();

    await teacher.stopRequest(request);

    await waitFor(async () => expect(await readOwnChunks()).toEqual([]));
    expect(screen.queryByText('螢幕分享中')).toBeNull();
  });
});

describe('acceptance check 6: capture declined', () => {
  it('reports capture_denied and shows no banner when the system dialog is declined', async () => {
    const { teacher, student, device, getAckStatuses } = await renderJoinedApp();
    device.screenCapture.systemAnswer = 'denied';

    await teacher.startPresenter(student);
    await acceptCapture();

    await waitFor(() => expect(getAckStatuses()).toContain('capture_denied'));
    expect(screen.queryByText('螢幕分享中')).toBeNull();
  });
});

describe('acceptance check 7: demo with six students', () => {
  it('streams frames of 640 px from all six at the same time', async () => {
    const classroom = await startEmulatorClass();
    const { teacher, qrText, getRoster } = classroom;
    const apps = [];
    await teacher.startDemo();
    for (const name of ['小明', '小美', '小華', '小安', '小芳', '小傑']) {
      apps.push(await renderEmulatorApp());
      await joinByQrCode(qrText, name);
      await acceptCapture();
    }
    await waitFor(() => expect(getRoster()).toHaveLength(6));
    const readFirstChunks = () =>
      Promise.all(getRoster().map(async (student) => (await readChunks(classroom, student))[0]));
    await waitFor(async () => expect(await readFirstChunks()).not.toContain(undefined));

    apps.forEach(({ device }) => device.screenCapture.changeScreen());

    const expectedChunk = { mode: 'demo', frameWidth: 640, frameHeight: 480, sequenceNumber: 2 };
    await waitFor(async () => expect(await readFirstChunks()).toMatchObject(Array(6).fill(expectedChunk)));
  });
});

describe('acceptance check 8: watching a relay', () => {
  async function startWatching() {
    const presenterApp = await renderJoinedApp();
    const { teacher, student, qrText } = presenterApp;
    const request = { requestId: 'request-1', mode: 'presenting', recipientIds: [student.studentId] };
    await teacher.sendCommand(
      { type: 'capture_start', payload: { requestId: 'request-1', mode: 'presenting' } },
      student.studentId,
    );
    await acceptCapture();
    await waitForStoredFrame(presenterApp);
    await renderEmulatorApp();
    await joinByQrCode(qrText, '小美');
    await waitForListeners();
    await teacher.sendCommand({
      type: 'relay_start',
      payload: { requestId: 'request-1', presenterId: student.studentId, presenterName: '小明' },
    });
    await waitFor(() => expect(getChunkImages()).not.toHaveLength(0));
    return { teacher, request };
  }

  it("shows the frame under the presenter's name", async () => {
    await startWatching();

    expect(screen.getByText('小明 正在分享')).toBeOnTheScreen();
  });

  it('returns to the previous screen after relay_stop', async () => {
    const { teacher, request } = await startWatching();

    await teacher.stopRequest(request);

    expect(await screen.findByRole('button', { name: '離開課堂' })).toBeOnTheScreen();
    expect(screen.queryByText('小明 正在分享')).toBeNull();
  });
});
