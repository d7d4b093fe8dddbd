/** Resolves to `fallback` when `promise` rejects or is still pending after `timeoutMs`. */
export function resolveWithTimeout<Value, Fallback>(
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: Fallback,
): Promise<Value | Fallback> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    promise.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}
