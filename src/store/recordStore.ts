import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage, RecordDefinition } from '../storage/encryptedStorage';
import { createTaskQueue } from '../storage/taskQueue';

export type RecordState<Data> = {
  status: 'loading' | 'ready' | 'unreadable';
  data: Data;
};

type Reducer<Data> = (data: Data) => Data;

/** One encrypted record in memory. Every write resolves to whether it was stored. */
export type RecordStore<Data> = StoreApi<RecordState<Data>> & {
  load(): Promise<void>;
  /** Changes `data` only after the write succeeds. Never writes over an unreadable record. */
  update(reducer: Reducer<Data>): Promise<boolean>;
  /** Like `update`, but keeps the change in memory when the write fails. */
  updateBestEffort(reducer: Reducer<Data>): Promise<boolean>;
  /** Replaces the stored record, readable or not, with its initial data. */
  erase(): Promise<boolean>;
};

export function createRecordStore<Data>(
  storage: EncryptedStorage,
  definition: RecordDefinition<Data>,
): RecordStore<Data> {
  const enqueueTask = createTaskQueue();
  const store = createStore<RecordState<Data>>(() => ({
    status: 'loading',
    data: definition.initialData,
  }));

  async function writeData(data: Data): Promise<boolean> {
    try {
      await storage.writeRecord(definition, data);
      return true;
    } catch {
      return false;
    }
  }

  const isReady = (): boolean => store.getState().status === 'ready';

  function applyReducer(reducer: Reducer<Data>, keepsUnsavedData: boolean): Promise<boolean> {
    return enqueueTask(async () => {
      if (!isReady()) return false;
      const data = reducer(store.getState().data);
      const isSaved = await writeData(data);
      // "Delete all my data" may have reset the store during the write.
      if (isReady() && (isSaved || keepsUnsavedData)) store.setState({ data });
      return isSaved;
    });
  }

  return {
    ...store,
    load: () =>
      enqueueTask(async () => {
        try {
          store.setState({ status: 'ready', data: await storage.readRecord(definition) });
        } catch {
          store.setState({ status: 'unreadable' });
        }
      }),
    update: (reducer) => applyReducer(reducer, false),
    updateBestEffort: (reducer) => applyReducer(reducer, true),
    erase: () =>
      enqueueTask(async () => {
        const isSaved = await writeData(definition.initialData);
        if (isSaved) store.setState({ status: 'ready', data: definition.initialData });
        return isSaved;
      }),
  };
}
