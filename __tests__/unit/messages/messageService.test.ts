import { range } from 'es-toolkit';
import { getUnreadMessages } from '@/services/messages/thread';
import { advanceTime, restartServices, startJoinedServices } from '@tests/support/testServices';

jest.useFakeTimers();

function getStatuses(messages) {
  return messages.store.getState().messages.map(({ status }) => status);
}

/** Writes the messages 2 s apart while the network is down, and waits until the session is reconnecting. */
async function startWithFailedMessages(...texts) {
  const services = await startJoinedServices();
  services.hub.disconnectNetwork();
  for (const text of texts) {
    services.messages.sendMessage(text);
    await advanceTime(2_000);
  }
  await advanceTime(30_000);
  return services;
}

describe('sendMessage', () => {
  it.each([
    { input: 'whitespace', text: ' \n\u3000', expected: 'empty' },
    { input: 'invisible characters', text: '\u200B\u3164', expected: 'empty' },
    { input: '501 characters', text: '字'.repeat(501), expected: 'too_long' },
    { input: '500 characters outside the BMP', text: '𠮷'.repeat(500), expected: null },
  ])('returns $expected for $input', async ({ text, expected }) => {
    const { messages } = await startJoinedServices();

    expect(messages.sendMessage(text)).toBe(expected);
  });

  it.each([
    { intervalMs: 1_999, expected: 'too_fast' },
    { intervalMs: 2_000, expected: null },
  ])('returns $expected for a second message after $intervalMs ms', async ({ intervalMs, expected }) => {
    const { messages } = await startJoinedServices();
    messages.sendMessage('一');

    await advanceTime(intervalMs);

    expect(messages.sendMessage('二')).toBe(expected);
  });

  it('returns not_connected while reconnecting', async () => {
    const { messages } = await startWithFailedMessages();

    expect(messages.sendMessage('一')).toBe('not_connected');
  });
});

describe('delivery', () => {
  it.each([
    { elapsedMs: 9_999, expected: 'sending' },
    { elapsedMs: 10_000, expected: 'failed' },
  ])('is $expected after $elapsedMs ms without confirmation', async ({ elapsedMs, expected }) => {
    const { messages, hub } = await startJoinedServices();
    hub.disconnectNetwork();

    messages.sendMessage('一');
    await advanceTime(elapsedMs);

    expect(getStatuses(messages)).toEqual([expected]);
  });

  it('changes the status from failed to sent on a late confirmation', async () => {
    const { messages, hub } = await startJoinedServices();
    let confirmMessage;
    hub.connections[0].sendMessage.mockReturnValue(new Promise((resolve) => (confirmMessage = resolve)));
    hub.disconnectNetwork();
    messages.sendMessage('一');
    await advanceTime(11_000);

    confirmMessage();
    await advanceTime();

    expect(getStatuses(messages)).toEqual(['sent']);
  });

  it('retries after an outage that is too short to change the connection state', async () => {
    const { messages, hub } = await startJoinedServices();
    hub.disconnectNetwork();
    messages.sendMessage('一');
    await advanceTime(2_000);
    messages.sendMessage('二');
    await advanceTime(10_000);

    hub.restoreNetwork();
    await advanceTime(10_000);

    expect(hub.getMessageTexts()).toEqual(['一', '二']);
  });

  it('retries under the same id, so the server stores the message once', async () => {
    const { messages, hub } = await startJoinedServices();
    hub.disconnectNetwork();
    messages.sendMessage('一');
    await advanceTime(11_000);
    const [{ id }] = messages.store.getState().messages;

    messages.retryMessage(id);
    await advanceTime();

    expect(hub.connections[0].sendMessage.mock.calls).toEqual([
      [id, '一'],
      [id, '一'],
    ]);
  });

  it('retries failed messages on reconnect, in order and within the rate limit', async () => {
    const { hub } = await startWithFailedMessages('一', '二', '三');

    hub.restoreNetwork();
    await advanceTime(15_000);

    expect(hub.getMessageTexts()).toEqual(['一', '二', '三']);
  });

  it('retries automatically only once', async () => {
    const { hub, messages, session } = await startWithFailedMessages('一');
    hub.connections.at(-1).sendMessage.mockRejectedValue(new Error('Denied'));
    hub.restoreNetwork();
    await advanceTime(5_000);

    session.resetConnection();
    await advanceTime(5_000);

    expect(getStatuses(messages)).toEqual(['failed']);
  });

  it('sends a message that a force-quit interrupted', async () => {
    const services = await startJoinedServices();
    services.hub.connections[0].isStalled = true;
    services.messages.sendMessage('一');
    await advanceTime();

    const { hub } = await restartServices(services);
    await advanceTime(2_000);

    expect(hub.getMessageTexts()).toEqual(['一']);
  });
});

describe('the thread', () => {
  it('is readable offline after a restart', async () => {
    const services = await startJoinedServices();
    services.hub.sendReplies('很好');
    await advanceTime();
    services.hub.disconnectNetwork();

    const { messages } = await restartServices(services);

    expect(messages.store.getState().messages).toMatchObject([{ sender: 'teacher', text: '很好' }]);
  });

  it('keeps the draft across a restart', async () => {
    const services = await startJoinedServices();
    services.messages.saveDraft('可以幫我');
    await advanceTime();

    const { messages } = await restartServices(services);

    expect(messages.draftStore.getState().text).toBe('可以幫我');
  });

  it('counts only the replies since it was last read as unread', async () => {
    const { hub, messages } = await startJoinedServices();
    hub.sendReplies('一');
    await advanceTime();
    messages.markThreadRead();

    hub.sendReplies('二');
    await advanceTime();

    expect(getUnreadMessages(messages.store.getState())).toMatchObject([{ text: '二' }]);
  });

  it('loads another page of older messages on request', async () => {
    const { hub, messages } = await startJoinedServices();
    hub.sendReplies(...range(300).map(String));
    await advanceTime();

    messages.loadOlderMessages();
    await advanceTime();

    expect(messages.store.getState().messages.map(({ text }) => text)).toEqual(range(200, 300).map(String));
  });
});
