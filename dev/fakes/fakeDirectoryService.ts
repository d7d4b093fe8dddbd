import type { DirectoryService } from '../../src/api/directoryService';
import { directorySchema } from '../../src/domain/directory';
import type { FakeDevice } from './fakeDevice';
import { createPendingPromise } from './pendingPromise';

type DirectoryState = {
  /** Replaces assets/directory.json when not null. */
  bundledDirectory: unknown;
  /** The file that the server returns. Null answers "not modified". */
  publishedDirectory: unknown;
  directoryFault: 'fails' | 'hangs' | null;
};

export const INITIAL_DIRECTORY_STATE: DirectoryState = {
  bundledDirectory: null,
  publishedDirectory: null,
  directoryFault: null,
};

export function createFakeDirectoryService(device: FakeDevice): DirectoryService {
  return {
    async fetchDirectory() {
      const { isConnected, directoryFault, publishedDirectory } = device.getState();
      if (!isConnected || directoryFault === 'fails') return { status: 'failed' };
      if (directoryFault === 'hangs') return createPendingPromise();
      if (publishedDirectory === null) return { status: 'notModified' };

      const { data: directory } = directorySchema.safeParse(publishedDirectory);
      return directory ? { status: 'downloaded', directory, etag: null } : { status: 'failed' };
    },
  };
}
