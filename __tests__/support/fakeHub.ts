import { createStore } from 'zustand/vanilla';
import { addCleanup } from './cleanup';
import { createFakeHubConnection } from './fakeHubConnection';

export const TEST_CLASS = {
  classId: 'class-1',
  className: '七年甲班 數學',
  hubHost: '127.0.0.1',
  hubPort: 8765,
  joinCode: '418203',
};

export function createRefusal(reason, status) {
  return Object.assign(new Error(reason), { details: { reason, status } });
}

/** An in-memory server and teacher for tests on a fake clock. `client` is the app's HubClient. */
export function createFakeHub() {
  const server = createStore(() => ({
    isNetworkUp: true,
    areNewConnectionsStalled: false,
    hubSeenAt: Date.now(),
    membershipStatuses: {},
    commands: [],
    acks: [],
    chunkBatches: [],
    frameDeletionCount: 0,
    messages: [],
    links: [],
    transfers: {},
  }));
  const connections = [];
  let signedInStudentId = null;
  let presenceTimer;

  function setEntry(mapName, key, value) {
    server.setState((state) => ({ [mapName]: { ...state[mapName], [key]: value } }));
  }

  function createCallable(handler) {
    return jest.fn(async (request) => {
      if (!server.getState().isNetworkUp) {
        throw Object.assign(new Error('No network'), { code: 'functions/internal' });
      }
      return handler(request);
    });
  }

  const client = {
    findClass: createCallable(() => TEST_CLASS),
    joinClass: createCallable(({ joinSecret: studentId }) => {
      if ((server.getState().membershipStatuses[studentId] ?? 'active') !== 'active') {
        throw createRefusal('membership_ended');
      }
      setEntry('membershipStatuses', studentId, 'active');
      return { studentId, token: studentId };
    }),
    leaveClass: createCallable(({ joinSecret: studentId }) =>
      setEntry('membershipStatuses', studentId, 'left'),
    ),
    async signIn(token) {
      signedInStudentId = token;
    },
    async signOut() {
      signedInStudentId = null;
    },
    getSignedInStudentId: jest.fn(async () => signedInStudentId),
    getDownloadUrl: createCallable((storagePath) => storagePath),
    openConnection(options) {
      connections.push(createFakeHubConnection(server, options));
      return connections.at(-1);
    },
  };

  function sendCommand(type, payload = {}, recipientId = 'all') {
    const { commands } = server.getState();
    const id = `command-${commands.length + 1}`;
    server.setState({
      commands: [...commands, { id, type, payload, recipientId, issuedAt: Date.now() + commands.length }],
    });
    return id;
  }

  function stopPresence() {
    clearInterval(presenceTimer);
  }

  function startPresence() {
    stopPresence();
    server.setState({ hubSeenAt: Date.now() });
    presenceTimer = setInterval(() => server.setState({ hubSeenAt: Date.now() }), 5_000);
  }

  startPresence();
  addCleanup(stopPresence);

  return {
    client,
    server,
    connections,
    sendCommand,
    startPresence,
    stopPresence,
    disconnectNetwork: () => server.setState({ isNetworkUp: false }),
    restoreNetwork: () => server.setState({ isNetworkUp: true }),
    setMembershipStatus: (status) => setEntry('membershipStatuses', signedInStudentId, status),
    getAckStatus: (commandId) =>
      server.getState().acks.findLast((ack) => ack.commandId === commandId)?.status,
    getChunkBatches: () => server.getState().chunkBatches,
    getMessageTexts: () => server.getState().messages.map(({ text }) => text),
    requestCapture: (mode = 'presenting', requestId = 'request-1') =>
      sendCommand('capture_start', { requestId, mode }),
    startRelay: (overrides) =>
      sendCommand('relay_start', {
        requestId: 'relay-1',
        presenterId: 'classmate',
        presenterName: '小美',
        ...overrides,
      }),
    stopRelay: () => sendCommand('relay_stop', { requestId: 'relay-1' }),
    /** Publishes a frame of one row, with a 320 × 160 chunk for each of `jpegs`. */
    publishFrame(jpegs) {
      const frame = {
        requestId: 'relay-1',
        sequenceNumber: 1,
        frameWidth: 320 * jpegs.length,
        frameHeight: 160,
      };
      const presenterChunks = jpegs.map((jpegBase64, index) => ({
        ...frame,
        id: String(index),
        x: 320 * index,
        y: 0,
        width: 320,
        height: 160,
        jpegBase64,
      }));
      server.setState({ presenterChunks });
    },
    publishFrameStatus: (updatedAt = Date.now()) =>
      server.setState({ presenterStatus: { requestId: 'relay-1', updatedAt } }),
    publishLinks: (...links) =>
      server.setState({ links: links.map((link, order) => ({ ...link, order, id: `link-${order}` })) }),
    sendReplies(...texts) {
      const { messages } = server.getState();
      const replies = texts.map((text, index) => ({
        id: `reply-${messages.length + index}`,
        studentId: signedInStudentId,
        sender: 'teacher',
        text,
        sentAt: Date.now() + messages.length + index,
      }));
      server.setState({ messages: [...messages, ...replies] });
    },
    offerFile(fileName, sizeBytes = 1_024) {
      const transferId = `transfer-${Object.keys(server.getState().transfers).length + 1}`;
      setEntry('transfers', transferId, {
        fileName,
        sizeBytes,
        mimeType: 'application/pdf',
        storagePath: transferId,
      });
      return sendCommand('file_offer', { transferId });
    },
    downloadBytes: createCallable((url) => new Uint8Array(server.getState().transfers[url].sizeBytes)),
  };
}
