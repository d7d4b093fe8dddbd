import { useStore } from 'zustand';

import type { Directory } from '../domain/directory';
import { useStores } from './useAppContext';

/** Null for a moment after start-up. Pass a record through `localizeRecord` before showing it. */
export function useDirectory(): Directory | null {
  return useStore(useStores().directory, (state) => state.directory);
}
