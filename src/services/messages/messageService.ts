import { MIN_MESSAGE_INTERVAL_MS } from '@protocol/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Thread } from '@/database/records';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { ChatMessage } from '../models';
import type { ServiceContext } from '../serviceContext';
import { selectConnection } from '../session/sessionStore';
import { loadStudentStore } from '../session/studentStore';
import { startOutbox, updateMessages } from './outbox';
import { getMessageTextError, getUnreadMessages, mergeServerMessages, type MessageTextError } from './thread';

const FIRST_PAGE_SIZE = 50;
/** Android cannot read a stored value above 2 MB. Older messages stay on the server. */
const MAX_SAVED_MESSAGE_COUNT = 500;

export type SendError = MessageTextError | 'too_fast' | 'not_connected';

export interface MessageService {
  store: StoreApi<Thread>;
  draftStore: StoreApi<{ text: string }>;
  /** Queues the message and returns null, or returns why it was refused. */
  sendMessage(text: string): SendError | null;
  retryMessage(messageId: string): SendError | null;
  saveDraft(text: string): void;
  markThreadRead(): void;
  loadOlderMessages(): void;
  dispose(): void;
}

function trimThread(thread: Thread): Thread {
  return { ...thread, messages: thread.messages.slice(-MAX_SAVED_MESSAGE_COUNT) };
}

export async function startMessageService(context: ServiceContext): Promise<MessageService> {
  const { sessionStore, database, device } = context;
  const store = await loadStudentStore(
    context,
    database.thread,
    { messages: [], lastReadAt: null },
    trimThread,
  );
  const draftStore = await loadStudentStore(context, database.draft, { text: '' });
  const pagingStore = createStore(() => ({ messageCount: FIRST_PAGE_SIZE, hasOlderMessages: false }));
  let lastQueuedAt = -Infinity;

  function isConnected(): boolean {
    return sessionStore.getState().connectionState === 'connected';
  }

  function sendMessage(text: string): SendError | null {
    if (!isConnected()) return 'not_connected';
    const textError = getMessageTextError(text);
    if (textError) return textError;
    if (performance.now() - lastQueuedAt < MIN_MESSAGE_INTERVAL_MS) return 'too_fast';
    lastQueuedAt = performance.now();
    const message: ChatMessage = {
      id: device.createUuid(),
      sender: 'student',
      text: text.trim(),
      sentAt: new Date().toISOString(),
      status: 'sending',
      canAutoRetry: true,
    };
    store.setState(({ messages }) => ({ messages: [...messages, message] }));
    return null;
  }

  function listenToThread(connection: HubConnection): Unsubscribe {
    pagingStore.setState(pagingStore.getInitialState());
    return runStoreEffect(
      pagingStore,
      ({ messageCount }) => messageCount,
      (messageCount) =>
        connection.listenToMessages(messageCount, (documents) => {
          pagingStore.setState({ hasOlderMessages: documents.length === messageCount });
          store.setState(({ messages }) => ({ messages: mergeServerMessages(messages, documents) }));
        }),
    );
  }

  return {
    store,
    draftStore,
    sendMessage,
    retryMessage(messageId) {
      if (!isConnected()) return 'not_connected';
      updateMessages(store, ({ id, status }) => id === messageId && status === 'failed', {
        status: 'sending',
        canAutoRetry: true,
      });
      return null;
    },
    saveDraft: (text) => draftStore.setState({ text }),
    markThreadRead() {
      const newestUnreadMessage = getUnreadMessages(store.getState()).at(-1);
      if (newestUnreadMessage) store.setState({ lastReadAt: newestUnreadMessage.sentAt });
    },
    loadOlderMessages() {
      if (!pagingStore.getState().hasOlderMessages) return;
      // Each page reads the newer messages again, so doubling keeps the total number of reads linear.
      pagingStore.setState({ messageCount: 2 * store.getState().messages.length, hasOlderMessages: false });
    },
    dispose: combineUnsubscribes(
      runStoreEffect(sessionStore, selectConnection, listenToThread),
      startOutbox(context, store),
    ),
  };
}
