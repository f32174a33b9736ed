import { screen, waitFor } from '@testing-library/react-native';
import { TEST_PORTS } from '@dev/emulators/ports';
import { renderJoinedApp } from '@tests/support/emulatorApp';
import { startFaultyNetwork } from '@tests/support/faultyNetwork';
import { pressButton, typeText } from '@tests/support/renderApp';

describe('acceptance check 10: offline messaging', () => {
  it.each([
    { outage: 'the hub is stopped', startOutage: ({ teacher }) => teacher.stopPresence() },
    { outage: 'connections are reset', startOutage: ({ network }) => network.resetConnections() },
    { outage: 'connections stall', startOutage: ({ network }) => network.stallConnections() },
  ])('disables sending while $outage, and reconnects afterwards without a tap', async ({ startOutage }) => {
    const network = await startFaultyNetwork(TEST_PORTS.firestore);
    const { teacher, getMessages } = await renderJoinedApp({ ports: { firestore: network.port } });
    await pressButton(/訊息/);
    typeText('傳訊息給老師', '我寫好了');

    startOutage({ teacher, network });
    await screen.findByText('目前沒有連上課堂');
    expect(screen.getByRole('button', { name: '傳送' })).toBeDisabled();

    network.restoreNetwork();
    await teacher.startPresence();
    await screen.findByRole('button', { name: '傳送', disabled: false });
    await pressButton('傳送');
    await waitFor(() => expect(getMessages()).toMatchObject([{ sender: 'student', text: '我寫好了' }]));
  });
});

describe('the thread', () => {
  it('marks a message as sent when the server confirms it', async () => {
    await renderJoinedApp();
    await pressButton(/訊息/);

    await pressButton('我要舉手');

    expect(await screen.findByText(/已傳送/)).toBeOnTheScreen();
  });

  it("shows the teacher's reply as unread on the home tile", async () => {
    const { teacher, student } = await renderJoinedApp();

    await teacher.sendReply(student.studentId, '先把第 3 題寫完喔');

    expect(await screen.findByText('老師：先把第 3 題寫完喔')).toBeOnTheScreen();
    expect(screen.getByText('1 則未讀')).toBeOnTheScreen();
  });
});
