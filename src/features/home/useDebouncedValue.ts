import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the latest `value` that stayed unchanged for 250 ms, or `undefined` before the first one has. */
export function useDebouncedValue<Value>(value: Value): Value | undefined {
  const [debouncedValue, setDebouncedValue] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
