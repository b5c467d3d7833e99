import * as v from 'valibot';
import type {KeyValueStorage} from 'services/keyValueStorage';
import {createWriteQueue} from './writeQueue';

const STORAGE_FORMAT_VERSION = 1;
const BACKUP_KEY_PREFIX = 'unreadable/';

/** SQLite before Android 12 binds at most 999 variables in one query. */
const MAX_KEYS_PER_READ = 500;

export type RecordSchema<Data> = v.GenericSchema<unknown, Data>;

export interface RecordStoreEvents {
  onUnreadableRecord(): void;
  onSaveFailureChange(isFailing: boolean): void;
}

/** Versioned, schema-checked JSON records over key-value storage. */
export function createRecordStore(
  storage: KeyValueStorage,
  events: RecordStoreEvents,
) {
  const writeQueue = createWriteQueue(storage, events.onSaveFailureChange);

  /** The copy outlives an overwrite of `key` and marks the record as reported. */
  async function backUpUnreadableRecord(key: string, value: string) {
    const backupKey = BACKUP_KEY_PREFIX + key;
    const backups = await storage.getMany([backupKey]);
    if (backups[backupKey] !== value) {
      writeQueue.write(backupKey, value);
      events.onUnreadableRecord();
    }
  }

  async function readEntries(keys: string[]) {
    const entries: [string, string | null][] = [];
    for (let index = 0; index < keys.length; index += MAX_KEYS_PER_READ) {
      const batchKeys = keys.slice(index, index + MAX_KEYS_PER_READ);
      entries.push(...Object.entries(await storage.getMany(batchKeys)));
    }
    return entries;
  }

  /** Resolves with the records that exist and are readable. */
  async function readMany<Data>(
    keys: string[],
    dataSchema: RecordSchema<Data>,
  ): Promise<Data[]> {
    const recordSchema = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({version: v.literal(STORAGE_FORMAT_VERSION), data: dataSchema}),
    );
    const records: Data[] = [];
    for (const [key, value] of await readEntries(keys)) {
      const result = v.safeParse(recordSchema, value);
      if (result.success) {
        records.push(result.output.data as Data);
      } else if (value !== null) {
        await backUpUnreadableRecord(key, value);
      }
    }
    return records;
  }

  function writeRecord(key: string, data: unknown) {
    const record = {version: STORAGE_FORMAT_VERSION, data};
    writeQueue.write(key, JSON.stringify(record));
  }

  return {
    readMany,
    remove: writeQueue.remove,
    flush: writeQueue.flush,
    getAllKeys: () => storage.getAllKeys(),
    /** Binds a key to its schema. */
    defineRecord: <Data>(key: string, dataSchema: RecordSchema<Data>) => ({
      load: async () => (await readMany([key], dataSchema)).at(0),
      save: (data: Data) => writeRecord(key, data),
    }),
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
