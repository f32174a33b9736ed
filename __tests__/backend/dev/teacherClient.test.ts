import { getDownloadURL, ref } from 'firebase/storage';
import { createHubController } from '@dev/hub/client/hubController';
import { createTestClass } from '@dev/hub/testClass';
import { parseClassCode } from '@protocol/classCode';

let testClass;
let teacher;

beforeEach(async () => {
  testClass = await createTestClass({ name: '八年乙班' });
  teacher = testClass.teacher;
});

afterEach(() => testClass.dispose());

/** Resolves with the first observed list in which an item satisfies `predicate`. */
function waitForItem(observeItems, predicate = () => true) {
  return new Promise((resolve) => {
    observeItems((items) => {
      if (items.some(predicate)) resolve(items);
    });
  });
}

async function waitForCommand(expectedType) {
  const commands = await waitForItem(teacher.observeCommands, ({ type }) => type === expectedType);
  return commands.find(({ type }) => type === expectedType);
}

async function joinStudent() {
  const { classId, joinCode, session } = testClass;
  const request = { classId, joinCode, name: '小明', joinSecret: crypto.randomUUID() };
  const { studentId } = await session.callFunction('joinClass', request);
  return { ...request, studentId };
}

describe('createTestClass', () => {
  it('returns a qrText with which findClass finds the class', async () => {
    const { classId, joinCode } = parseClassCode(testClass.qrText);

    const foundClass = await testClass.session.callFunction('findClass', { classId, joinCode });

    expect(foundClass).toMatchObject({ className: '八年乙班', hubHost: '127.0.0.1' });
  });
});

describe('TeacherClient', () => {
  it('lists the class with its rotated join code', async () => {
    const joinCode = await teacher.rotateJoinCode();

    expect(await testClass.session.listClasses()).toMatchObject([{ className: '八年乙班', joinCode }]);
  });

  it('observes a student who joins', async () => {
    await joinStudent();

    expect(await waitForItem(teacher.observeRoster)).toMatchObject([{ name: '小明', status: 'active' }]);
  });

  it('gives a capture and its relay one requestId', async () => {
    const { requestId } = await teacher.startPresenter({ studentId: 's1', name: '小明' });

    expect(await waitForItem(teacher.observeCommands)).toMatchObject([
      { type: 'capture_start', recipientId: 's1', payload: { requestId, mode: 'presenting' } },
      { type: 'relay_start', recipientId: 'all', payload: { requestId, presenterName: '小明' } },
    ]);
  });

  it('uploads a file to the path in its transfer document', async () => {
    await teacher.sendFile({
      fileName: '講義.txt',
      mimeType: 'text/plain',
      content: Buffer.from('光合作用'),
    });

    const [{ storagePath }] = await waitForItem(teacher.observeTransfers);
    const response = await fetch(await getDownloadURL(ref(testClass.session.storage, storagePath)));
    expect(await response.text()).toBe('光合作用');
  });

  it("writes a reply to the student's thread", async () => {
    await teacher.sendReply('s1', '很好');

    expect(await waitForItem(teacher.observeMessages)).toMatchObject([
      { studentId: 's1', sender: 'teacher', text: '很好' },
    ]);
  });

  it('replaces the published links', async () => {
    const url = 'https://learn.example/';
    await teacher.publishLinks([{ title: '甲', url }]);

    await teacher.publishLinks([
      { title: '乙', url },
      { title: '丙', url },
    ]);

    expect(await waitForItem(teacher.observeLinks)).toMatchObject([
      { title: '乙', order: 0 },
      { title: '丙', order: 1 },
    ]);
  });
});

describe('HubController', () => {
  async function startController() {
    const controller = createHubController(teacher, testClass, console.error);
    await controller.startHub();
    return controller;
  }

  it('stops an open request at start-up', async () => {
    const { requestId } = await teacher.startPresenter({ studentId: 's1', name: '小明' });

    await startController();

    expect(await waitForCommand('relay_stop')).toMatchObject({ payload: { requestId } });
  });

  it('stops the relay when its presenter leaves', async () => {
    const controller = await startController();
    const student = await joinStudent();
    await controller.startPresenter(student);

    await testClass.session.callFunction('leaveClass', student);

    expect(await waitForCommand('relay_stop')).toMatchObject({ recipientId: 'all' });
  });

  it('stops the previous presenter when another one starts', async () => {
    const controller = await startController();
    await controller.startPresenter({ studentId: 's1', name: '小明' });

    await controller.startPresenter({ studentId: 's2', name: '小美' });

    expect(await waitForCommand('capture_stop')).toMatchObject({ recipientId: 's1' });
  });

  it('resolves a kick once the membership has ended', async () => {
    const controller = await startController();
    const { studentId } = await joinStudent();

    await controller.kickStudent(studentId);

    expect(await waitForItem(teacher.observeRoster)).toMatchObject([{ status: 'kicked' }]);
  });
});
