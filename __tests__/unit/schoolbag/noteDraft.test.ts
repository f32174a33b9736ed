import { createNoteDraft } from '@/services/notes/noteDraft';
import { advanceTime, startTestServices } from '@tests/support/testServices';

jest.useFakeTimers();

async function startNewDraft() {
  const services = await startTestServices();
  const getStoredNotes = () =>
    [...services.device.storage.entries.values()].map((text) => JSON.parse(text).data);
  return { ...services, draft: createNoteDraft(services.notes, null), getStoredNotes };
}

describe('autosave', () => {
  it.each([
    { elapsedMs: 999, expectedCount: 0 },
    { elapsedMs: 1_000, expectedCount: 1 },
  ])(
    'has stored $expectedCount notes $elapsedMs ms after the last edit',
    async ({ elapsedMs, expectedCount }) => {
      const { draft, getStoredNotes } = await startNewDraft();

      draft.setTitle('重點');
      await advanceTime(elapsedMs);

      expect(getStoredNotes()).toHaveLength(expectedCount);
    },
  );

  it('saves within 5 s of continuous typing', async () => {
    const { draft, getStoredNotes } = await startNewDraft();

    for (let characterCount = 1; characterCount <= 10; characterCount += 1) {
      draft.setTitle('字'.repeat(characterCount));
      await advanceTime(500);
    }

    expect(getStoredNotes()).toHaveLength(1);
  });

  it('retries a failed save after the editor has closed', async () => {
    const { draft, device, getStoredNotes } = await startNewDraft();
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    draft.setTitle('重點');
    await draft.finishEditing();

    await advanceTime(3_000);

    expect(getStoredNotes()).toMatchObject([{ title: '重點' }]);
  });

  it('stores sanitized HTML', async () => {
    const { draft, getStoredNotes } = await startNewDraft();

    draft.setBodyHtml('<div onclick="run()">字<img src="x"></div>');
    await draft.finishEditing();

    expect(getStoredNotes()).toMatchObject([{ bodyHtml: '<div>字</div>' }]);
  });

  it('does not recreate a deleted note', async () => {
    const { draft, getStoredNotes } = await startNewDraft();
    draft.setTitle('重點');

    await draft.deleteNote();
    draft.setBodyHtml('<div>遲到的事件</div>');
    await advanceTime(10_000);

    expect(getStoredNotes()).toEqual([]);
  });
});

describe('a new note', () => {
  it('is discarded when it has no edit', async () => {
    const { draft, getStoredNotes } = await startNewDraft();

    await draft.finishEditing();

    expect(getStoredNotes()).toEqual([]);
  });

  it('is discarded when its text was removed again', async () => {
    const { draft, getStoredNotes } = await startNewDraft();
    draft.setBodyHtml('<div>字</div>');
    await advanceTime(1_000);

    draft.setBodyHtml('<div><br></div>');
    await draft.finishEditing();

    expect(getStoredNotes()).toEqual([]);
  });
});

describe('limits', () => {
  it.each([
    { size: '204,800 bytes', bodyHtml: 'a'.repeat(204_800), expected: true },
    { size: '204,801 bytes in 68,267 characters', bodyHtml: '字'.repeat(68_267), expected: false },
  ])('returns $expected for a body of $size', async ({ bodyHtml, expected }) => {
    const { draft } = await startNewDraft();

    expect(draft.setBodyHtml(bodyHtml)).toBe(expected);
  });

  it('keeps the unsaved edit from before a refused one', async () => {
    const { draft, getStoredNotes } = await startNewDraft();
    draft.setBodyHtml('<div>之前寫的</div>');

    draft.setBodyHtml('字'.repeat(70_000));
    await draft.finishEditing();

    expect(getStoredNotes()).toMatchObject([{ bodyHtml: '<div>之前寫的</div>' }]);
  });

  it('sets isTitleTooLong for a title of 81 characters', async () => {
    const { draft } = await startNewDraft();

    draft.setTitle('𠮷'.repeat(81));

    expect(draft.store.getState().isTitleTooLong).toBe(true);
  });

  it('truncates a title of 81 characters to 80', async () => {
    const { draft } = await startNewDraft();

    draft.setTitle('𠮷'.repeat(81));

    expect(draft.store.getState().note.title).toBe('𠮷'.repeat(80));
  });
});
