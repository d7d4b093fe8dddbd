import * as z from 'zod/mini';

import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const assessmentDraftRecord: RecordDefinition<unknown> = {
  name: 'assessmentDraft',
  formatVersion: 1,
  schema: z.unknown(),
  initialData: null,
};

export type AssessmentDraftStore = RecordStore<unknown>;

export function createAssessmentDraftStore({ storage }: StoreDependencies): AssessmentDraftStore {
  return createRecordStore(storage, assessmentDraftRecord);
}
