import * as z from 'zod/mini';

import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const assessmentsRecord: RecordDefinition<unknown[]> = {
  name: 'assessments',
  formatVersion: 1,
  schema: z.array(z.unknown()),
  initialData: [],
};

export type AssessmentsStore = RecordStore<unknown[]>;

export function createAssessmentsStore({ storage }: StoreDependencies): AssessmentsStore {
  return createRecordStore(storage, assessmentsRecord);
}
