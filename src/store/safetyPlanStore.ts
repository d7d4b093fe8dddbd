import * as z from 'zod/mini';

import type { PlanStepId } from '../domain/safetyPlan';
import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

/** The ids of the checked steps. The plan stores no name, address or code word. */
export const safetyPlanRecord: RecordDefinition<string[]> = {
  name: 'safetyPlan',
  formatVersion: 1,
  schema: z.array(z.string()),
  initialData: [],
};

export type SafetyPlanStore = RecordStore<string[]> & {
  toggleStep(stepId: PlanStepId): Promise<boolean>;
};

export function createSafetyPlanStore({ storage }: StoreDependencies): SafetyPlanStore {
  const store = createRecordStore(storage, safetyPlanRecord);
  return {
    ...store,
    toggleStep: (stepId) =>
      store.update((stepIds) =>
        stepIds.includes(stepId) ? stepIds.filter((id) => id !== stepId) : [...stepIds, stepId],
      ),
  };
}
