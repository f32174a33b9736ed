import { MIN_MESSAGE_INTERVAL_MS } from '@protocol/limits';
import { withTimeout } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { Thread } from '@/database/records';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { ChatMessage } from '../models';
import type { ServiceContext } from '../serviceContext';
import { selectLastHeartbeatAt, selectLiveConnection } from '../session/sessionStore';

/** A write stays pending while the network is down. */
const SEND_TIMEOUT_MS = 10_000;

export function updateMessages(
  store: StoreApi<Thread>,
  isMatch: (message: ChatMessage) => boolean,
  changes: Partial<ChatMessage>,
): void {
  const { messages } = store.getState();
  if (!messages.some(isMatch)) return;
  store.setState({
    messages: messages.map((message) => (isMatch(message) ? { ...message, ...changes } : message)),
  });
}

/** Delivers the messages whose status is `sending`, one at a time, oldest first and within the rate limit. */
export function startOutbox(
  { sessionStore, reportError }: ServiceContext,
  store: StoreApi<Thread>,
): Unsubscribe {
  // Measured from the confirmation, because the rules compare the times at which the server received the messages.
  let nextSendAt = 0;

  function failSendingMessages(): void {
    updateMessages(store, ({ status }) => status === 'sending', { status: 'failed' });
  }

  function retryFailedMessages(): void {
    updateMessages(store, ({ status, canAutoRetry }) => status === 'failed' && canAutoRetry, {
      status: 'sending',
      canAutoRetry: false,
    });
  }

  function startSendLoop(connection: HubConnection): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | null = null;
    let isStopped = false;

    async function sendMessage(message: ChatMessage): Promise<void> {
      try {
        await withTimeout(async () => {
          await connection.sendMessage(message.id, message.text);
          nextSendAt = performance.now() + MIN_MESSAGE_INTERVAL_MS;
          updateMessages(store, ({ id }) => id === message.id, { status: 'sent' });
        }, SEND_TIMEOUT_MS);
      } catch (error) {
        if (isStopped) return;
        reportError('messages.send', error);
        // The later messages in the queue fail too, which preserves the send order.
        failSendingMessages();
      }
    }

    function findNextMessage(): ChatMessage | undefined {
      return store.getState().messages.find(({ status }) => status === 'sending');
    }

    async function sendNextMessage(): Promise<void> {
      const message = findNextMessage();
      if (message) await sendMessage(message);
      timer = null;
      scheduleNextMessage();
    }

    function scheduleNextMessage(): void {
      if (isStopped || timer !== null || !findNextMessage()) return;
      timer = setTimeout(sendNextMessage, Math.max(0, nextSendAt - performance.now()));
    }

    scheduleNextMessage();
    const unsubscribe = store.subscribe(scheduleNextMessage);

    return () => {
      isStopped = true;
      unsubscribe();
      if (timer !== null) clearTimeout(timer);
      failSendingMessages();
    };
  }

  // A stored message with status `sending` was interrupted by a restart.
  failSendingMessages();
  return combineUnsubscribes(
    runStoreEffect(sessionStore, selectLiveConnection, startSendLoop),
    // A message can be queued while a connection is being replaced, and the new one can fail.
    runStoreEffect(
      sessionStore,
      (state) => (state.connectionState === 'reconnecting' ? true : null),
      failSendingMessages,
    ),
    // A short outage fails a message without changing the connection state, so each heartbeat is a retry trigger.
    runStoreEffect(sessionStore, selectLastHeartbeatAt, retryFailedMessages),
  );
}
