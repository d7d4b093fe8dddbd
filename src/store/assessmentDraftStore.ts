import * as z from 'zod/mini';

import { assessmentDraftSchema, type AssessmentDraft } from '../domain/assessmentDraft';
import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const assessmentDraftRecord: RecordDefinition<AssessmentDraft | null> = {
  name: 'assessmentDraft',
  formatVersion: 1,
  schema: z.nullable(assessmentDraftSchema),
  initialData: null,
};

export type AssessmentDraftStore = RecordStore<AssessmentDraft | null>;

export function createAssessmentDraftStore({ storage }: StoreDependencies): AssessmentDraftStore {
  return createRecordStore(storage, assessmentDraftRecord);
}
