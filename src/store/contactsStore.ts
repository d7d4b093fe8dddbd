import * as z from 'zod/mini';

import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const contactsRecord: RecordDefinition<unknown[]> = {
  name: 'contacts',
  formatVersion: 1,
  schema: z.array(z.unknown()),
  initialData: [],
};

export type ContactsStore = RecordStore<unknown[]>;

export function createContactsStore({ storage }: StoreDependencies): ContactsStore {
  return createRecordStore(storage, contactsRecord);
}
