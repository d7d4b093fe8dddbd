import type { DirectoryService } from '../../src/api/directoryService';
import type { FakeDevice } from './fakeDevice';

type DirectoryState = {
  /** Replaces assets/directory.json when not null. */
  bundledDirectory: unknown;
};

export const INITIAL_DIRECTORY_STATE: DirectoryState = { bundledDirectory: null };

export function createFakeDirectoryService(device: FakeDevice): DirectoryService {
  return {};
}
