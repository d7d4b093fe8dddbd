import * as z from 'zod/mini';

import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const safetyPlanRecord: RecordDefinition<unknown[]> = {
  name: 'safetyPlan',
  formatVersion: 1,
  schema: z.array(z.unknown()),
  initialData: [],
};

export type SafetyPlanStore = RecordStore<unknown[]>;

export function createSafetyPlanStore({ storage }: StoreDependencies): SafetyPlanStore {
  return createRecordStore(storage, safetyPlanRecord);
}
