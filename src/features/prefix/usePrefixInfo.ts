import { resolvePrefix, type PrefixInfo } from '@callsign-lookup/core';
import { useMemo } from 'react';
import { useCountryTable } from './useCountryTable';

export function usePrefixInfo(callsign: string): PrefixInfo | null {
  const table = useCountryTable();
  return useMemo(() => resolvePrefix(callsign, table), [callsign, table]);
}
