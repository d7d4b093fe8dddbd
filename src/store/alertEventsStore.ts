import * as z from 'zod/mini';

import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const alertEventsRecord: RecordDefinition<unknown[]> = {
  name: 'alertEvents',
  formatVersion: 1,
  schema: z.array(z.unknown()),
  initialData: [],
};

export type AlertEventsStore = RecordStore<unknown[]>;

export function createAlertEventsStore({ storage }: StoreDependencies): AlertEventsStore {
  return createRecordStore(storage, alertEventsRecord);
}
