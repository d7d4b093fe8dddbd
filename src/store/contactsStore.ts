import * as z from 'zod/mini';

import {
  contactSchema,
  MAX_CONTACT_COUNT,
  type Contact,
  type ContactDetails,
} from '../domain/contact';
import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const contactsRecord: RecordDefinition<Contact[]> = {
  name: 'contacts',
  formatVersion: 1,
  schema: z.array(contactSchema).check(z.maxLength(MAX_CONTACT_COUNT)),
  initialData: [],
};

export type ContactsStore = RecordStore<Contact[]> & {
  /** Stores nothing and resolves to false past `MAX_CONTACT_COUNT`. */
  addContact(details: ContactDetails): Promise<boolean>;
  updateContact(contactId: string, details: ContactDetails): Promise<boolean>;
  deleteContact(contactId: string): Promise<boolean>;
};

export function createContactsStore({ services, storage }: StoreDependencies): ContactsStore {
  const store = createRecordStore(storage, contactsRecord);
  return {
    ...store,
    addContact(details) {
      const id = services.crypto.generateId();
      const createdAt = new Date().toISOString();
      const contact = { ...details, id, createdAt, updatedAt: createdAt };
      return store.update((contacts) => [...contacts, contact]);
    },
    updateContact(contactId, details) {
      const updatedAt = new Date().toISOString();
      return store.update((contacts) =>
        contacts.map((contact) =>
          contact.id === contactId ? { ...contact, ...details, updatedAt } : contact,
        ),
      );
    },
    deleteContact: (contactId) =>
      store.update((contacts) => contacts.filter(({ id }) => id !== contactId)),
  };
}
