import { usePreviousFrameValue } from './usePreviousFrameValue';

/** Applies a change of `rows` to the first `topRowCount` at once, and to the rest a frame later. */
export function useTopRowsFirst<Row>(rows: Row[], topRowCount: number): Row[] {
  const previousRows = usePreviousFrameValue(rows);
  if (previousRows === rows || rows.length <= topRowCount) return rows;
  return [...rows.slice(0, topRowCount), ...previousRows.slice(topRowCount)];
}
