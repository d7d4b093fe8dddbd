import type { HttpClient } from './httpClient';

export type DirectoryService = Record<string, never>;

export function createDirectoryService(httpClient: HttpClient): DirectoryService {
  return {};
}
