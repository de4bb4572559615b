import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the previous reference for as long as `value` stays deeply equal to it. */
export function useStructuralSharing<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const sharedValue = replaceEqualDeep(previousValue, value);
  if (sharedValue !== previousValue) setPreviousValue(sharedValue);
  return sharedValue;
}
