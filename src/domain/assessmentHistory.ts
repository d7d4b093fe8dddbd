import type { Assessment, DetectedSign } from './assessment';

/** `history` is newest first. An assessment that is not in it counts as the newest. */
export function findPreviousAssessment(
  assessment: Assessment,
  history: readonly Assessment[],
): Assessment | null {
  const index = history.findIndex(({ id }) => id === assessment.id);
  return history.slice(index + 1).find(({ setting }) => setting === assessment.setting) ?? null;
}

/** Returns the signs of `assessment` that `previous` lacks, or none without a `previous`. */
export function getNewSigns(assessment: Assessment, previous: Assessment | null): DetectedSign[] {
  if (previous === null) return [];
  return assessment.signs.filter((sign) => !previous.signs.some(({ id }) => id === sign.id));
}
