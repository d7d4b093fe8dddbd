import type { StorageServices } from '../platform/storageServices';
import { createTaskQueue } from './taskQueue';

const RECORD_PREFIX = 'record.';
const DELETION_MARKER_KEY = 'deletionPending';

export type RecordDefinition<Data> = {
  name: string;
  /** Raise it with every change of `schema` that stored data would fail, and migrate on read. */
  formatVersion: number;
  schema: { parse(data: unknown): Data };
  initialData: Data;
};

/** `keyLost`: records exist without their key. `unreadable`: an error that a retry may clear. */
export type StorageStatus = 'ready' | 'keyLost' | 'unreadable';

export interface EncryptedStorage {
  open(): Promise<StorageStatus>;
  /** Resolves to `initialData` when nothing is stored. Rejects when the record is unreadable. */
  readRecord<Data>(definition: RecordDefinition<Data>): Promise<Data>;
  writeRecord<Data>(definition: RecordDefinition<Data>, data: Data): Promise<void>;
  /** Destroys the key and every stored value. Reads and writes reject until the next `open`. */
  deleteAll(): Promise<void>;
}

export function createEncryptedStorage({
  keyValueStorage,
  keyStore,
  crypto,
}: StorageServices): EncryptedStorage {
  const enqueueTask = createTaskQueue();
  let encryptionKey: string | null = null;

  function requireKey(): string {
    if (encryptionKey === null) throw new Error('encryptionKey is null: open() has not succeeded');
    return encryptionKey;
  }

  async function destroyKey(): Promise<void> {
    await keyStore.deleteKey();
    // iOS ignores keychain deletion errors, so a surviving key is overwritten.
    if ((await keyStore.readKey()) !== null) await keyStore.writeKey(await crypto.generateKey());
  }

  async function finishDeletion(): Promise<void> {
    try {
      await destroyKey();
    } finally {
      // Android's key store throws on a full disk, which must not leave the records readable.
      for (const key of await keyValueStorage.getAllKeys()) {
        if (key !== DELETION_MARKER_KEY) await keyValueStorage.removeItem(key);
      }
    }
    await keyValueStorage.removeItem(DELETION_MARKER_KEY);
  }

  async function loadKey(): Promise<StorageStatus> {
    if ((await keyValueStorage.getItem(DELETION_MARKER_KEY)) !== null) await finishDeletion();

    const storedKeys = await keyValueStorage.getAllKeys();
    if (storedKeys.some((key) => key.startsWith(RECORD_PREFIX))) {
      encryptionKey = await keyStore.readKey();
      return encryptionKey === null ? 'keyLost' : 'ready';
    }
    // Without records, any key is left over from an earlier installation and is replaced.
    const newKey = await crypto.generateKey();
    await keyStore.writeKey(newKey);
    encryptionKey = newKey;
    return 'ready';
  }

  return {
    open: () => enqueueTask(loadKey).catch(() => 'unreadable'),

    readRecord: ({ name, formatVersion, schema, initialData }) =>
      enqueueTask(async () => {
        const key = requireKey();
        const ciphertext = await keyValueStorage.getItem(RECORD_PREFIX + name);
        if (ciphertext === null) return initialData;
        const envelope = JSON.parse(await crypto.decryptText(ciphertext, key));
        if (envelope.formatVersion !== formatVersion) {
          throw new Error(
            `Record ${name} has formatVersion ${envelope.formatVersion}; expected ${formatVersion}`,
          );
        }
        return schema.parse(envelope.data);
      }),

    writeRecord: ({ name, formatVersion, schema }, data) =>
      enqueueTask(async () => {
        // Data that fails its schema would make the whole record unreadable at the next start.
        const plaintext = JSON.stringify({ formatVersion, data: schema.parse(data) });
        const ciphertext = await crypto.encryptText(plaintext, requireKey());
        await keyValueStorage.setItem(RECORD_PREFIX + name, ciphertext);
      }),

    deleteAll: () =>
      enqueueTask(async () => {
        encryptionKey = null;
        // The marker lets `open` resume an interrupted deletion. A full disk must not block it.
        await keyValueStorage.setItem(DELETION_MARKER_KEY, '1').catch(() => undefined);
        await finishDeletion();
      }),
  };
}
