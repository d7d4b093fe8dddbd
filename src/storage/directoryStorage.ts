import * as z from 'zod/mini';

import { directorySchema } from '../domain/directory';
import type { KeyValueStorage } from '../platform/storageServices';

// The directory is public, so it is stored unencrypted and apart from the personal records.
const STORAGE_KEY = 'directory';
const FORMAT_VERSION = 1;
/** Android cannot read back a larger value, and personal records share its 6 MB database. */
const MAX_STORED_BYTES = 2_000_000;

const copySchema = z.object({ directory: directorySchema, etag: z.nullable(z.string()) });
const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: copySchema });

export type DirectoryCopy = z.infer<typeof copySchema>;

/** Resolves to null when the copy is missing or unreadable. */
export async function readDirectoryCopy(storage: KeyValueStorage): Promise<DirectoryCopy | null> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : envelopeSchema.parse(JSON.parse(json)).data;
  } catch {
    return null;
  }
}

/** Resolves to whether the copy was stored. */
export async function writeDirectoryCopy(
  storage: KeyValueStorage,
  { directory, etag }: DirectoryCopy,
): Promise<boolean> {
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, data: { directory, etag } });
  if (new TextEncoder().encode(json).length > MAX_STORED_BYTES) return false;
  try {
    await storage.setItem(STORAGE_KEY, json);
    return true;
  } catch {
    return false;
  }
}
