import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildDirectoryEtag } from '../api/directoryService';
import type { Directory } from '../domain/directory';
import { isRefreshDue, selectDirectory } from '../domain/directoryRefresh';
import {
  readDirectoryCopy,
  writeDirectoryCopy,
  type DirectoryCopy,
} from '../storage/directoryStorage';
import type { StoreDependencies } from './storeDependencies';

export type DirectoryState = {
  /** Null until `loadDirectory` has read a copy. */
  directory: Directory | null;
  refreshStatus: 'idle' | 'refreshing' | 'current' | 'failed';
  /** True from a failed refresh until a successful one, so also during a retry. */
  isOutdated: boolean;
};

export type DirectoryStore = StoreApi<DirectoryState> & {
  /** Loads the newest local copy, then refreshes it if it is over 7 days old. */
  loadDirectory(): Promise<void>;
  /** Does nothing before `loadDirectory` or during another refresh. */
  refreshDirectory(): Promise<void>;
};

export function createDirectoryStore({ services, settings }: StoreDependencies): DirectoryStore {
  const store = createStore<DirectoryState>(() => ({
    directory: null,
    refreshStatus: 'idle',
    isOutdated: false,
  }));
  /** The ETag of the copy that the next launch will load. */
  let localEtag: string | null = null;

  async function saveFetchTime({ version }: Directory): Promise<void> {
    await settings.saveSettings({
      directoryVersion: version,
      directoryFetchedAt: new Date().toISOString(),
    });
  }

  async function applyDownload(copy: DirectoryCopy): Promise<void> {
    const directory = selectDirectory(services.readBundledDirectory(), copy.directory);
    store.setState({ directory, refreshStatus: 'current', isOutdated: false });
    // After a failed write the fetch time stays unchanged, so the download is repeated when due.
    if (!(await writeDirectoryCopy(services.keyValueStorage, copy))) return;
    localEtag = copy.etag;
    await saveFetchTime(directory);
  }

  async function refreshDirectory(): Promise<void> {
    const { directory, refreshStatus } = store.getState();
    if (directory === null || refreshStatus === 'refreshing') return;

    store.setState({ refreshStatus: 'refreshing' });
    const response = await services.directory.fetchDirectory(localEtag);
    // "Delete all my data" may have reset the store during the request.
    if (store.getState().directory !== directory) return;

    if (response.status === 'downloaded') {
      await applyDownload(response);
    } else if (response.status === 'notModified') {
      store.setState({ refreshStatus: 'current', isOutdated: false });
      await saveFetchTime(directory);
    } else {
      store.setState({ refreshStatus: 'failed', isOutdated: true });
    }
  }

  async function loadDirectory(): Promise<void> {
    const storedCopy = await readDirectoryCopy(services.keyValueStorage);
    const directory = selectDirectory(services.readBundledDirectory(), storedCopy?.directory);
    localEtag =
      storedCopy?.directory.version === directory.version
        ? storedCopy.etag
        : buildDirectoryEtag(directory.version);
    store.setState({ directory });

    const { directoryFetchedAt } = settings.getState().data;
    if (isRefreshDue(directoryFetchedAt, Date.now())) await refreshDirectory();
  }

  return { ...store, loadDirectory, refreshDirectory };
}
