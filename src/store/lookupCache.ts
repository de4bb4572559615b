import { DAY_MS, stationRecordSchema, type LookupMode, type StationRecord } from '@callsign-lookup/core';
import { z } from 'zod';
import { getStationRowId } from './stationKey';
import { createTable, type TableDependencies } from './table';

export const MAX_CACHED_RECORD_COUNT = 500;

/** Eviction loads every row, so it frees a batch of rows and runs rarely. */
const EVICTION_BATCH_SIZE = 100;

const cacheEntrySchema = z.object({ rowId: z.string(), savedAt: z.number(), record: stationRecordSchema });

export function createLookupCache(dependencies: TableDependencies) {
  const { store, clock } = dependencies;
  const table = createTable(dependencies, {
    tableId: 'lookups',
    schema: cacheEntrySchema,
    sortCellId: 'savedAt',
  });

  function evictOldestRecords(): void {
    const evictedEntries = table.listRows().slice(MAX_CACHED_RECORD_COUNT - EVICTION_BATCH_SIZE);
    store.transaction(() => evictedEntries.forEach(({ rowId }) => table.deleteRow(rowId)));
  }

  return {
    /** Evicts from a nearly full cache in short steps, so that a lookup rarely has to. */
    *pruneRecords(): Generator<void> {
      if (table.countStoredRows() < MAX_CACHED_RECORD_COUNT - EVICTION_BATCH_SIZE / 2) return;
      yield* table.preloadRows();
      evictOldestRecords();
    },

    /** Returns the record that was saved for the query within the last 24 hours. */
    getCachedRecord: (mode: LookupMode, callsign: string): StationRecord | undefined => {
      const entry = table.getRow(getStationRowId({ mode, callsign }));
      return entry && Math.abs(clock.now() - entry.savedAt) < DAY_MS ? entry.record : undefined;
    },

    saveRecord: (mode: LookupMode, callsign: string, record: StationRecord) => {
      const rowId = getStationRowId({ mode, callsign });
      if (!table.getRow(rowId) && table.countStoredRows() >= MAX_CACHED_RECORD_COUNT) evictOldestRecords();
      table.setRow(rowId, { rowId, savedAt: clock.now(), record });
    },

    removeCachedRecord: (mode: LookupMode, callsign: string) =>
      table.deleteRow(getStationRowId({ mode, callsign })),
  };
}
