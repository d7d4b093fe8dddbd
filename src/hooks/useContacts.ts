import { useStore } from 'zustand';

import type { Contact } from '../domain/contact';
import { useStores } from './useAppContext';

/** Empty while the record is unreadable. */
export function useContacts(): Contact[] {
  return useStore(useStores().contacts, (state) => state.data);
}
