import {
  formatCurrentLocation,
  lookupModeSchema,
  type LookupMode,
  type StationRecord,
} from '@callsign-lookup/core';
import { z } from 'zod';
import { createEntryId } from './createEntryId';
import { getStationRowId } from './stationKey';
import { createTable, type TableDependencies } from './table';

export const MAX_HISTORY_ENTRY_COUNT = 200;

const historyEntrySchema = z.object({
  id: z.string(),
  callsign: z.string(),
  mode: lookupModeSchema,
  lookedUpAt: z.number(),
  found: z.boolean(),
  name: z.string().nullable(),
  location: z.string().nullable(),
  /** The order of lookups. Unlike `lookedUpAt`, it does not depend on the device's clock. */
  sequenceNumber: z.int(),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export function createHistory(dependencies: TableDependencies) {
  const { store, clock } = dependencies;
  const table = createTable(dependencies, {
    tableId: 'history',
    schema: historyEntrySchema,
    sortCellId: 'sequenceNumber',
  });

  const removeEntry = (entry: HistoryEntry) => table.deleteRow(getStationRowId(entry));

  function saveEntry(entry: HistoryEntry): void {
    store.transaction(() => {
      table.setRow(getStationRowId(entry), entry);
      table.listRows().slice(MAX_HISTORY_ENTRY_COUNT).forEach(removeEntry);
    });
  }

  return {
    remove: removeEntry,
    /** Undoes `remove`, unless the station was looked up again in the meantime. */
    restore: (entry: HistoryEntry) => saveEntry(table.getRow(getStationRowId(entry)) ?? entry),
    clear: () => store.transaction(() => table.listRows().forEach(removeEntry)),
    list: table.listRows,
    subscribe: table.subscribe,

    /** Records an answered lookup. `record` is `null` only when the service answered "not found". */
    add: (mode: LookupMode, callsign: string, record: StationRecord | null) =>
      saveEntry({
        id: createEntryId(),
        callsign,
        mode,
        lookedUpAt: clock.now(),
        found: record !== null,
        name: record?.name ?? null,
        location: record && formatCurrentLocation(callsign, record),
        sequenceNumber: (table.listRows()[0]?.sequenceNumber ?? 0) + 1,
      }),
  };
}
