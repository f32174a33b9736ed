import { runStoreEffect } from '@/utils/subscriptions';

/** Like a Firestore instance, it queues operations while the network is down and drops them on close(). */
export function createFakeHubConnection(server, { studentId, onPermissionDenied, onListenerFailed }) {
  function isReachable() {
    return server.getState().isNetworkUp && !connection.isClosed && !connection.isStalled;
  }

  function waitUntilReachable() {
    if (isReachable()) return Promise.resolve();
    return new Promise((resolve) => {
      server.subscribe(() => {
        if (isReachable()) resolve();
      });
    });
  }

  async function runOnServer(operation) {
    await waitUntilReachable();
    return operation(server.getState());
  }

  function appendOnServer(listName, item) {
    return runOnServer((state) => server.setState({ [listName]: [...state[listName], item] }));
  }

  function listenToServer(selectValue, onValue) {
    let isListening = true;
    const unsubscribe = runStoreEffect(
      server,
      (state) => (isReachable() ? (selectValue(state) ?? null) : null),
      (value) => void Promise.resolve().then(() => isListening && onValue(value)),
    );
    return () => {
      isListening = false;
      unsubscribe();
    };
  }

  function storeMessage(id, text) {
    const { messages } = server.getState();
    if (messages.some((message) => message.id === id)) return;
    const lastSentAt = messages.findLast(({ sender }) => sender === 'student')?.sentAt ?? -Infinity;
    if (Date.now() - lastSentAt < 2_000) {
      throw Object.assign(new Error('Rate limit'), { code: 'permission-denied' });
    }
    server.setState({
      messages: [...messages, { id, text, studentId, sender: 'student', sentAt: Date.now() }],
    });
  }

  function filterOwnDocuments(documents) {
    return documents.filter((document) => document.studentId === studentId);
  }

  const connection = {
    openedAt: Date.now(),
    isClosed: false,
    isStalled: server.getState().areNewConnectionsStalled,
    failListener: onListenerFailed,
    denyPermission: onPermissionDenied,
    close() {
      connection.isClosed = true;
    },
    sendHeartbeat: jest.fn(() => runOnServer(() => Date.now())),
    listenToHub(onValue, onUnreachable) {
      if (!server.getState().isNetworkUp) onUnreachable();
      return listenToServer((state) => state.hubSeenAt, onValue);
    },
    listenToMembership: (onValue) => listenToServer((state) => state.membershipStatuses[studentId], onValue),
    listenToCommands: (onValue) => listenToServer((state) => state.commands, onValue),
    listenToAcks: (onValue) =>
      listenToServer(
        (state) => state.acks,
        (acks) => onValue(filterOwnDocuments(acks)),
      ),
    writeAck: (commandId, status) => appendOnServer('acks', { commandId, studentId, status }),
    writeChunks: jest.fn((chunks) => appendOnServer('chunkBatches', chunks)),
    writeFrameStatus: () => runOnServer(() => undefined),
    deleteFrame: () =>
      runOnServer((state) => server.setState({ frameDeletionCount: state.frameDeletionCount + 1 })),
    listenToChunks: (_presenterId, onValue) => listenToServer((state) => state.presenterChunks, onValue),
    listenToFrameStatus: (_presenterId, onValue) => listenToServer((state) => state.presenterStatus, onValue),
    sendMessage: jest.fn((id, text) => runOnServer(() => storeMessage(id, text))),
    listenToMessages: (messageCount, onValue) =>
      listenToServer(
        (state) => state.messages,
        (messages) => onValue(filterOwnDocuments(messages).slice(-messageCount).reverse()),
      ),
    listenToLinks: (onValue) => listenToServer((state) => state.links, onValue),
    fetchTransfer: (transferId) => runOnServer((state) => state.transfers[transferId]),
  };
  return connection;
}
