import * as z from 'zod/mini';

import { alertEventSchema, upsertAlertEvent, type AlertEvent } from '../domain/alertEvent';
import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

/** Newest first. */
export const alertEventsRecord: RecordDefinition<AlertEvent[]> = {
  name: 'alertEvents',
  formatVersion: 1,
  schema: z.array(alertEventSchema),
  initialData: [],
};

export type AlertEventsStore = RecordStore<AlertEvent[]> & {
  saveAlertEvent(event: AlertEvent): Promise<boolean>;
};

export function createAlertEventsStore({
  storage,
}: Pick<StoreDependencies, 'storage'>): AlertEventsStore {
  const store = createRecordStore(storage, alertEventsRecord);
  return {
    ...store,
    saveAlertEvent: (event) => store.update((events) => upsertAlertEvent(events, event)),
  };
}
