import * as z from 'zod/mini';

import { assessmentSchema, MAX_SAVED_ASSESSMENTS, type Assessment } from '../domain/assessment';
import type { RecordDefinition } from '../storage/encryptedStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

/** Newest first. */
export const assessmentsRecord: RecordDefinition<Assessment[]> = {
  name: 'assessments',
  formatVersion: 1,
  schema: z.array(assessmentSchema),
  initialData: [],
};

export type SaveFailure = 'writeFailed' | 'unreadable' | 'limitReached';
export type SaveOutcome = 'saved' | SaveFailure;

export type AssessmentsStore = RecordStore<Assessment[]> & {
  /** Idempotent. Refuses at `MAX_SAVED_ASSESSMENTS` instead of dropping an older assessment. */
  saveAssessment(assessment: Assessment): Promise<SaveOutcome>;
  /** Deletes the oldest assessment and saves `assessment`, in one write. */
  replaceOldestAssessment(assessment: Assessment): Promise<SaveOutcome>;
  deleteAssessment(assessmentId: string): Promise<boolean>;
};

export function createAssessmentsStore({
  storage,
}: Pick<StoreDependencies, 'storage'>): AssessmentsStore {
  const store = createRecordStore(storage, assessmentsRecord);

  async function prependAssessment(
    assessment: Assessment,
    selectRetained: (history: Assessment[]) => Assessment[],
  ): Promise<SaveOutcome> {
    const isSaved = await store.update((history) =>
      history.some(({ id }) => id === assessment.id)
        ? history
        : [{ ...assessment, saved: true }, ...selectRetained(history)],
    );
    return isSaved ? 'saved' : 'writeFailed';
  }

  return {
    ...store,
    async saveAssessment(assessment) {
      if (store.getState().status !== 'ready') await store.load();
      const { status, data } = store.getState();
      if (status !== 'ready') return 'unreadable';
      if (data.length >= MAX_SAVED_ASSESSMENTS) return 'limitReached';
      return prependAssessment(assessment, (history) => history);
    },
    replaceOldestAssessment: (assessment) =>
      prependAssessment(assessment, (history) => history.slice(0, -1)),
    deleteAssessment: (assessmentId) =>
      store.update((history) => history.filter(({ id }) => id !== assessmentId)),
  };
}
