import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame late, so that work which she cannot see waits for the next frame.
 * Unlike `useDeferredValue`, it cannot be starved by a list that keeps rendering.
 */
export function usePreviousFrameValue<Value>(value: Value, initialValue = value): Value {
  const [previousValue, setPreviousValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPreviousValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return previousValue;
}
