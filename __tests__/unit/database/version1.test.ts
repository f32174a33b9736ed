// version1.json is what a released app stored. Never edit it: add a migration and a fixture for the next version.
import { createFakeDevice } from '@tests/support/fakeDevice';
import { createFakeHub } from '@tests/support/fakeHub';
import { startTestServices } from '@tests/support/testServices';
import fixture from './version1.json';

jest.useFakeTimers();

function startOfflineOnFixture() {
  const hub = createFakeHub();
  const device = createFakeDevice(hub);
  hub.disconnectNetwork();
  Object.entries(fixture).forEach(([key, record]) => device.storage.entries.set(key, JSON.stringify(record)));
  return startTestServices({ hub, device });
}

it.each([
  ['notes/note-1', ({ notes }) => notes.getNote('note-1')],
  ['notes/note-2', ({ notes }) => notes.getNote('note-2')],
  ['files/file-1', ({ files }) => files.getFile('file-1')],
  ['files/file-2', ({ files }) => files.getFile('file-2')],
  ['deletedTransfers/file-3', ({ files }) => files.store.getState().deletedTransfers[0]],
  ['recentClasses/class-1', ({ recentClasses }) => recentClasses.store.getState().classes[0]],
])('loads every field of %s', async (key, readValue) => {
  expect(readValue(await startOfflineOnFixture())).toMatchObject(fixture[key].data);
});

it.each([
  ['thread/current', ({ messages }) => messages.store],
  ['draft/current', ({ messages }) => messages.draftStore],
  ['links/current', ({ links }) => links.store],
])('restores the state in %s', async (key, selectStore) => {
  expect(selectStore(await startOfflineOnFixture()).getState()).toMatchObject(fixture[key].data.state);
});

it('resumes the session', async () => {
  const { session } = await startOfflineOnFixture();

  expect(session.store.getState().session).toMatchObject(fixture['session/current'].data.session);
});

it('sends the pending leave', async () => {
  const { hub } = await startOfflineOnFixture();

  expect(hub.client.leaveClass).toHaveBeenCalledWith({
    classId: 'class-0',
    joinSecret: '7c1d2f60-31aa-4b7e-8a10-2f6d9e4b5c22',
  });
});
