import { searchNotes } from '@/services/notes/noteService';
import { advanceTime, startJoinedServices, startTestServices } from '@tests/support/testServices';

jest.useFakeTimers();

it('lists the most recently edited note first', async () => {
  const { notes } = await startTestServices();
  for (const title of ['舊', '新']) {
    await notes.saveNote({ ...notes.createNote(), title });
    await advanceTime(1_000);
  }

  expect(
    notes.store
      .getState()
      .getEntries()
      .map(({ note }) => note.title),
  ).toEqual(['新', '舊']);
});

it('gives a new note the current class', async () => {
  const { notes } = await startJoinedServices();

  expect(notes.createNote()).toMatchObject({ classId: 'class-1', className: '七年甲班 數學' });
});

it.each([
  { query: '光合', expectedCount: 1 },
  { query: 'ｄｎａ', expectedCount: 1 },
  { query: '葉綠體', expectedCount: 1 },
  { query: ' 作用　DNA ', expectedCount: 1 },
  { query: '1<2', expectedCount: 1 },
  { query: 'div', expectedCount: 0 },
  { query: 'nbsp', expectedCount: 0 },
  { query: '.*', expectedCount: 0 },
])('finds $expectedCount notes for "$query"', async ({ query, expectedCount }) => {
  const { notes } = await startTestServices();
  await notes.saveNote({
    ...notes.createNote(),
    title: '光合作用',
    bodyHtml: '<div>葉<b>綠</b>體&nbsp;DNA 1&lt;2</div>',
  });

  expect(searchNotes(notes.store.getState().getEntries(), query)).toHaveLength(expectedCount);
});

it('exports the title as text, not as markup', async () => {
  const { notes, device } = await startTestServices();

  await notes.exportNote({ ...notes.createNote(), title: '<script>' });

  expect(device.fileSharing.shareText.mock.calls[0][0].content).toContain('<h1>&lt;script&gt;</h1>');
});

it('keeps a note in the list when its delete fails', async () => {
  const { notes, device } = await startTestServices();
  const note = { ...notes.createNote(), title: '重點' };
  await notes.saveNote(note);
  jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('I/O error'));

  await expect(notes.deleteNote(note.id)).rejects.toThrow('I/O error');

  expect(notes.getNote(note.id)).toEqual(note);
});
