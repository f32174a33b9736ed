import { attempt, Mutex } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '@/device/device';

const FORMAT_VERSION = 1;

export interface RecordCollection<Value> {
  /** Resolves null when the record is missing or unreadable. Rejects when storage fails. */
  readRecord(id: string): Promise<Value | null>;
  /** An unreadable record is counted and left in storage. */
  readAllRecords(): Promise<{ records: Value[]; unreadableCount: number }>;
  writeRecord(id: string, value: Value): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

/** Stores each record as `{ version, data }` under the key `<collectionName>/<id>`, in call order. */
export function createRecordCollection<Value>(
  storage: KeyValueStorage,
  collectionName: string,
  schema: z.ZodType<Value>,
): RecordCollection<Value> {
  const keyPrefix = `${collectionName}/`;
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  const mutex = new Mutex();

  async function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  }

  async function readKeys(keys: string[]): Promise<Value[]> {
    const entries = await storage.multiGet(keys);
    return entries.flatMap(([, text]) => {
      const [, json] = attempt((): unknown => JSON.parse(text ?? ''));
      const envelope = envelopeSchema.safeParse(json);
      return envelope.success ? [envelope.data.data] : [];
    });
  }

  async function readKeysSeparately(keys: string[]): Promise<Value[]> {
    const records: Value[] = [];
    // AsyncStorage merges concurrent multiGet() calls into one request, so these are sequential.
    for (const key of keys) records.push(...(await readKeys([key]).catch(() => [])));
    return records;
  }

  return {
    readRecord: (id) => runExclusive(async () => (await readKeys([keyPrefix + id]))[0] ?? null),
    readAllRecords: () =>
      runExclusive(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
        // One value that storage cannot read makes multiGet() reject for every key.
        const records = await readKeys(keys).catch(() => readKeysSeparately(keys));
        return { records, unreadableCount: keys.length - records.length };
      }),
    writeRecord: (id, data) =>
      runExclusive(() => storage.setItem(keyPrefix + id, JSON.stringify({ version: FORMAT_VERSION, data }))),
    deleteRecord: (id) => runExclusive(() => storage.removeItem(keyPrefix + id)),
  };
}
