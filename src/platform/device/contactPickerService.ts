// The root export's `presentContactPickerAsync` always throws.
import {
  presentContactPickerAsync,
  requestPermissionsAsync,
  type ExistingContact,
} from 'expo-contacts/legacy';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ContactPickerResult, ContactPickerService } from '../contactPickerService';

function toPickerResult(contact: ExistingContact | null): ContactPickerResult {
  if (!contact) return { kind: 'cancelled' };
  const { name, firstName, lastName, phoneNumbers } = contact;
  return {
    kind: 'picked',
    // The iOS picker can omit `name`, although its type requires it.
    name: name || [firstName, lastName].filter(Boolean).join(' '),
    phones: phoneNumbers?.flatMap(({ number }) => number || []) ?? [],
  };
}

/** The picker opens without READ_CONTACTS, but reading the chosen contact then throws natively. */
async function pickAndroidContact(): Promise<ContactPickerResult> {
  const { granted, canAskAgain } = await requestPermissionsAsync();
  if (!granted) return { kind: 'denied', canAskAgain };
  return toPickerResult(await presentContactPickerAsync());
}

/** Needs no permission. The module writes the contact's photo, unencrypted, to the cache. */
async function pickIosContact(): Promise<ContactPickerResult> {
  try {
    return toPickerResult(await presentContactPickerAsync());
  } finally {
    const photoDirectory = new Directory(Paths.cache, 'Contacts');
    if (photoDirectory.exists) photoDirectory.delete();
  }
}

export const contactPicker: ContactPickerService = {
  pickContact: Platform.OS === 'ios' ? pickIosContact : pickAndroidContact,
};
