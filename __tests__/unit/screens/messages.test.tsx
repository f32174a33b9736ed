import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';
import { advanceAppTime, renderJoinedFakeHubApp } from '@tests/support/fakeHubApp';
import { pressButton, typeText } from '@tests/support/renderApp';

jest.useFakeTimers();

async function renderMessages() {
  const app = await renderJoinedFakeHubApp();
  await pressButton('訊息');
  return app;
}

it.each(['我要舉手', '我做完了', '我需要幫忙', '我看不到畫面'])('sends %s with one tap', async (text) => {
  const { hub } = await renderMessages();

  await pressButton(text);
  await advanceAppTime();

  expect(hub.getMessageTexts()).toEqual([text]);
});

it('shows a counter near the limit', async () => {
  await renderMessages();

  typeText('傳訊息給老師', '字'.repeat(480));

  expect(screen.getByText('480 / 500')).toBeOnTheScreen();
});

describe('a message within 2 s of the previous one', () => {
  async function sendTwoMessages() {
    const app = await renderMessages();
    await pressButton('我要舉手');
    typeText('傳訊息給老師', '第 2 題');
    await pressButton('傳送');
    return app;
  }

  it('is refused with the reason', async () => {
    await sendTwoMessages();

    expect(screen.getByText('傳太快了，等 2 秒再傳一次。')).toBeOnTheScreen();
  });

  it('keeps its draft for the next attempt', async () => {
    const { hub } = await sendTwoMessages();
    await advanceAppTime(2_000);

    await pressButton('傳送');
    await advanceAppTime();

    expect(hub.getMessageTexts()).toEqual(['我要舉手', '第 2 題']);
  });
});

it('retries a failed message on a tap', async () => {
  const { hub } = await renderMessages();
  hub.connections[0].sendMessage.mockRejectedValueOnce(new Error('Denied'));
  await pressButton('我要舉手');
  await advanceAppTime();

  await pressButton(/沒有傳出去/);
  await advanceAppTime();

  expect(hub.getMessageTexts()).toEqual(['我要舉手']);
});

it('clears the unread badge when the thread is opened', async () => {
  const { hub } = await renderJoinedFakeHubApp();
  await act(async () => hub.sendReplies('很好'));

  await pressButton('1 則未讀');
  await pressButton('返回');

  expect(screen.queryByText('1 則未讀')).toBeNull();
});

it('separates the messages of different days', async () => {
  const { hub } = await renderMessages();
  hub.sendReplies('一', '二');
  jest.setSystemTime(Date.now() + 24 * 3_600_000);

  await act(async () => hub.sendReplies('三'));

  expect(screen.getAllByText(/^(今天|昨天)$/)).toHaveLength(2);
});

it('renders fewer than 50 rows of a thread of 2,000 messages', async () => {
  const { hub } = await renderMessages();
  await act(async () => hub.sendReplies(...range(2_000).map((index) => `回覆 ${index}`)));
  const getList = () => screen.UNSAFE_getByType(FlatList);

  for (let pageCount = 0; pageCount < 6; pageCount += 1) {
    await act(async () => getList().props.onEndReached());
  }

  expect(getList().props.data).toHaveLength(2_000);
  expect(screen.getAllByText(/^回覆 /).length).toBeLessThan(50);
});

describe('while the screen is shared', () => {
  async function renderSharingWithReplies() {
    const { hub } = await renderJoinedFakeHubApp();
    hub.sendReplies('先休息', '肚子還痛嗎');
    await act(async () => hub.requestCapture());
    await pressButton('開始分享');
  }

  it('covers message text on the home tile and in the thread', async () => {
    await renderSharingWithReplies();

    await pressButton('訊息');

    expect(screen.queryByText(/肚子還痛嗎|先休息/, { includeHiddenElements: true })).toBeNull();
  });

  it('reveals only the message that is tapped', async () => {
    await renderSharingWithReplies();
    await pressButton('訊息');

    fireEvent.press(screen.getAllByRole('button', { name: '點一下顯示訊息' })[0]);

    expect(screen.getAllByText(/肚子還痛嗎|先休息/)).toHaveLength(1);
  });
});
