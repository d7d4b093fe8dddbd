import { directorySchema, type Directory, type DirectoryInput } from '../domain/directory';
import type { HttpClient } from './httpClient';
import type { components } from './schema';

type AcceptedInput<Body extends DirectoryInput> = Body;

/** Fails to compile when the server may send a directory that `directorySchema` does not accept. */
export type DirectoryCompatibilityCheck = AcceptedInput<components['schemas']['Directory']>;

type DirectoryResponse =
  | { status: 'downloaded'; directory: Directory; etag: string | null }
  | { status: 'notModified' }
  | { status: 'failed' };

export interface DirectoryService {
  /** Never rejects. `etag` identifies the copy that the phone already has. */
  fetchDirectory(etag: string | null): Promise<DirectoryResponse>;
}

/** The server's ETag for `version`, which saves a new installation from downloading its own copy. */
export function buildDirectoryEtag(version: string): string {
  return `W/"${version}"`;
}

export function createDirectoryService(httpClient: HttpClient): DirectoryService {
  return {
    async fetchDirectory(etag) {
      const response = await httpClient.get('/directory.json', {
        headers: etag === null ? {} : { 'If-None-Match': etag },
      });
      if (response?.status === 304) return { status: 'notModified' };
      if (response?.status !== 200) return { status: 'failed' };

      const result = directorySchema.safeParse(response.body);
      if (!result.success) return { status: 'failed' };
      return { status: 'downloaded', directory: result.data, etag: response.etag };
    },
  };
}
