/** Stands in for a native call that never settles. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
