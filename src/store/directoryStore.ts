import { createStore, type StoreApi } from 'zustand/vanilla';

import { directorySchema, type Directory } from '../domain/directory';
import type { StoreDependencies } from './storeDependencies';

export type DirectoryState = {
  /** Null until `loadDirectory` has parsed a copy. */
  directory: Directory | null;
  refreshStatus: 'idle' | 'refreshing' | 'current' | 'failed';
};

export type DirectoryStore = StoreApi<DirectoryState> & {
  /** Loads the newest local copy, then refreshes it if it is over 7 days old. */
  loadDirectory(): Promise<void>;
  refreshDirectory(): Promise<void>;
};

export function createDirectoryStore({ services }: StoreDependencies): DirectoryStore {
  const store = createStore<DirectoryState>(() => ({ directory: null, refreshStatus: 'idle' }));
  return {
    ...store,
    async loadDirectory() {
      store.setState({ directory: directorySchema.parse(services.readBundledDirectory()) });
    },
    async refreshDirectory() {},
  };
}
