import { z } from 'zod';
import { createRecordCollection } from '@/database/recordCollection';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';

async function createCollectionWithRecord() {
  const storage = createMemoryStorage();
  const collection = createRecordCollection(storage, 'words', z.string());
  await collection.writeRecord('good', '好');
  return { storage, collection };
}

describe.each([
  { defect: 'truncated JSON', text: '{"version":1,"da' },
  { defect: 'a wrong shape', text: '{"version":1,"data":7}' },
  { defect: 'a newer version', text: '{"version":2,"data":"新"}' },
])('a record with $defect', ({ text }) => {
  it('is counted and does not hide the others', async () => {
    const { storage, collection } = await createCollectionWithRecord();
    storage.entries.set('words/bad', text);

    expect(await collection.readAllRecords()).toEqual({ records: ['好'], unreadableCount: 1 });
  });

  it('stays in storage unchanged', async () => {
    const { storage, collection } = await createCollectionWithRecord();
    storage.entries.set('words/bad', text);

    await collection.readAllRecords();
    await collection.writeRecord('other', '另');

    expect(storage.entries.get('words/bad')).toBe(text);
  });
});

it('reads the others when storage rejects every request that includes one key', async () => {
  const { storage, collection } = await createCollectionWithRecord();
  const { multiGet } = storage;
  storage.entries.set('words/oversized', '');
  storage.multiGet = (keys) =>
    keys.includes('words/oversized') ? Promise.reject(new Error('Row too big')) : multiGet(keys);

  expect(await collection.readAllRecords()).toEqual({ records: ['好'], unreadableCount: 1 });
});

it('rejects readAllRecords when storage fails', async () => {
  const { storage, collection } = await createCollectionWithRecord();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  await expect(collection.readAllRecords()).rejects.toThrow('I/O error');
});

it('applies writes in call order when the first is slow', async () => {
  const { storage, collection } = await createCollectionWithRecord();
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce((key, value) => new Promise(setImmediate).then(() => setItem(key, value)));

  await Promise.all([collection.writeRecord('good', '一'), collection.writeRecord('good', '二')]);

  expect(await collection.readRecord('good')).toBe('二');
});
