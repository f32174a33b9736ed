import {
  advanceTime,
  createPendingPromise,
  restartServices,
  startJoinedServices,
} from '@tests/support/testServices';

jest.useFakeTimers();

function sendKick({ hub, session }) {
  hub.sendCommand('kick', {}, session.store.getState().session.studentId);
}

describe('resume', () => {
  it('restores the session without waiting for Auth or the network', async () => {
    const services = await startJoinedServices();
    services.hub.client.getSignedInStudentId.mockImplementation(createPendingPromise);

    const { session } = await restartServices(services);

    expect(session.store.getState()).toMatchObject({
      session: { displayName: '小明' },
      connectionState: 'connecting',
    });
  });

  it('signs in as the same student after the sign-in was lost', async () => {
    const services = await startJoinedServices();
    const { studentId } = services.session.store.getState().session;
    await services.hub.client.signOut();

    const { hub } = await restartServices(services);

    expect(await hub.client.getSignedInStudentId()).toBe(studentId);
  });
});

describe.each([
  { ending: 'leaving', endSession: ({ session }) => session.leaveClass() },
  { ending: 'a kick', endSession: sendKick },
])('after $ending', ({ endSession }) => {
  async function startEndedSession() {
    const services = await startJoinedServices();
    services.messages.sendMessage('我肚子痛');
    services.messages.saveDraft('還沒傳的話');
    services.hub.publishLinks({ title: '練習網站', url: 'https://site.invalid/' });
    services.hub.offerFile('講義.pdf');
    await services.notes.saveNote({ ...services.notes.createNote(), title: '重點' });
    await advanceTime();
    services.device.clearBrowsingData.mockClear();
    endSession(services);
    await advanceTime();
    return services;
  }

  it('signs out', async () => {
    const { hub } = await startEndedSession();

    expect(await hub.client.getSignedInStudentId()).toBeNull();
  });

  it('closes the connection', async () => {
    const { hub } = await startEndedSession();

    expect(hub.connections.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it('clears the browsing data', async () => {
    const { device } = await startEndedSession();

    expect(device.clearBrowsingData).toHaveBeenCalledTimes(1);
  });

  it('erases the name, thread, draft and links from storage', async () => {
    const { device } = await startEndedSession();

    expect([...device.storage.entries.values()].join()).not.toMatch(/小明|我肚子痛|還沒傳的話|練習網站/);
  });

  it('keeps the notes', async () => {
    const { notes } = await restartServices(await startEndedSession());

    expect(notes.store.getState().getEntries()).toMatchObject([{ note: { title: '重點' } }]);
  });

  it('keeps the files', async () => {
    const { files } = await restartServices(await startEndedSession());

    expect(files.store.getState().files).toMatchObject([{ fileName: '講義.pdf', status: 'done' }]);
  });
});

describe('leaving offline', () => {
  async function leaveClassOffline() {
    const services = await startJoinedServices();
    services.hub.disconnectNetwork();
    services.session.leaveClass();
    await advanceTime();
    return services;
  }

  it('ends the session at once', async () => {
    const { session } = await leaveClassOffline();

    expect(session.store.getState().session).toBeNull();
  });

  it('calls leaveClass when the network is restored, also after a restart', async () => {
    const { hub } = await restartServices(await leaveClassOffline());

    hub.restoreNetwork();
    await advanceTime(8_000);

    expect(Object.values(hub.server.getState().membershipStatuses)).toEqual(['left']);
  });
});

describe('removal', () => {
  it.each(['kicked', 'replaced'])('ends the session when the membership becomes %s', async (status) => {
    const { hub, session } = await startJoinedServices();

    hub.setMembershipStatus(status);
    await advanceTime();

    expect(session.store.getState()).toMatchObject({ session: null, removalReason: status });
  });

  it('removes the class from the recent classes after a kick', async () => {
    const services = await startJoinedServices();

    sendKick(services);
    await advanceTime();

    expect(services.recentClasses.store.getState().classes).toEqual([]);
  });

  it('ignores a kick that is addressed to all', async () => {
    const { hub, session } = await startJoinedServices();

    hub.sendCommand('kick');
    await advanceTime();

    expect(session.store.getState().session).toMatchObject({ displayName: '小明' });
  });
});

describe('identity confirmation', () => {
  async function restartAfterIdleTime(idleMs) {
    const services = await startJoinedServices();
    jest.setSystemTime(Date.now() + idleMs);
    services.hub.startPresence();
    return restartServices(services);
  }

  it.each([
    { idleMs: 599_999, expected: false },
    { idleMs: 600_000, expected: true },
    { idleMs: -600_000, expected: true },
  ])(
    'sets needsIdentityConfirmation to $expected after $idleMs ms without a heartbeat',
    async ({ idleMs, expected }) => {
      const { session } = await restartAfterIdleTime(idleMs);

      expect(session.store.getState().needsIdentityConfirmation).toBe(expected);
    },
  );

  it('opens no connection before confirmIdentity()', async () => {
    const { hub } = await restartAfterIdleTime(600_000);

    await advanceTime(60_000);

    expect(hub.connections.filter(({ isClosed }) => !isClosed)).toEqual([]);
  });

  it('opens no connection after a device sleep before confirmIdentity()', async () => {
    const { hub, device } = await startJoinedServices();

    jest.setSystemTime(Date.now() + 600_000);
    device.setForeground(true);
    await advanceTime(60_000);

    expect(hub.connections.filter(({ isClosed }) => !isClosed)).toEqual([]);
  });

  it('suspends the session when an outage of 10 minutes ends', async () => {
    const { hub, session } = await startJoinedServices();
    hub.disconnectNetwork();
    await advanceTime(600_000);

    hub.restoreNetwork();
    await advanceTime(10_000);

    expect(session.store.getState()).toMatchObject({ isSuspended: true, connection: null });
  });

  it('is still needed after another restart', async () => {
    const services = await restartAfterIdleTime(600_000);
    await advanceTime(20_000);

    const { session } = await restartServices(services);

    expect(session.store.getState().needsIdentityConfirmation).toBe(true);
  });

  it('connects after confirmIdentity()', async () => {
    const { session } = await restartAfterIdleTime(600_000);

    session.confirmIdentity();
    await advanceTime(20_000);

    expect(session.store.getState()).toMatchObject({
      needsIdentityConfirmation: false,
      connectionState: 'connected',
    });
  });
});
