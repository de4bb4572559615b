import type { Row as CellRow, Store } from 'tinybase/store';
import type { z } from 'zod';
import type { Clock } from '../platform/Platform';
import type { RowPersistence } from './rowPersistence';

const PRELOAD_BATCH_SIZE = 10;

export interface TableDependencies {
  store: Store;
  persistence: RowPersistence;
  clock: Clock;
}

interface TableDefinition<Row> {
  tableId: string;
  schema: z.ZodType<Row>;
  /** `listRows` returns the rows in descending order of this cell. */
  sortCellId?: keyof Row & string;
}

export type Table<Row extends object> = ReturnType<typeof createTable<Row>>;

export function subscribeToTable(store: Store, tableId: string, listener: () => void): () => void {
  // A read can load a row, and tinybase ignores the writes of a listener that is not registered as a mutator.
  const listenerId = store.addTableListener(tableId, listener, true);
  return () => void store.delListener(listenerId);
}

/**
 * A typed tinybase table whose rows load from storage on first access. `getRow` and `listRows` return the same
 * reference until the data changes, as `useSyncExternalStore` requires.
 */
export function createTable<Row extends object>(
  { store, persistence }: TableDependencies,
  { tableId, schema, sortCellId }: TableDefinition<Row>,
) {
  const keyPrefix = `${tableId}/`;
  const loadedRows = new Map<string, Row | undefined>();
  let isFullyLoaded = false;
  let sortedRows: Row[] | undefined;

  function setLoadedRow(rowId: string, row: Row | undefined): void {
    if (row !== loadedRows.get(rowId)) sortedRows = undefined;
    loadedRows.set(rowId, row);
    if (row === undefined) store.delRow(tableId, rowId);
    else store.setRow(tableId, rowId, row as CellRow);
  }

  function getRow(rowId: string): Row | undefined {
    if (!loadedRows.has(rowId)) setLoadedRow(rowId, persistence.readValue(keyPrefix + rowId, schema));
    return loadedRows.get(rowId);
  }

  function writeRow(rowId: string, row: Row | undefined): void {
    // Reading first moves an unreadable value to the quarantine instead of overwriting it.
    getRow(rowId);
    persistence.writeValue(keyPrefix + rowId, schema, row);
    setLoadedRow(rowId, row);
  }

  function listStoredRowIds(): string[] {
    return persistence
      .listKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  function listRows(): readonly Row[] {
    if (!isFullyLoaded) store.transaction(() => listStoredRowIds().forEach(getRow));
    isFullyLoaded = true;
    sortedRows ??= store.getSortedRowIds(tableId, sortCellId, true).map((rowId) => loadedRows.get(rowId)!);
    return sortedRows;
  }

  /** Loads one batch of rows per iteration, so that a later `listRows` has none left to load. */
  function* preloadRows(): Generator<void> {
    const rowIds = listStoredRowIds();
    while (rowIds.length > 0) {
      store.transaction(() => rowIds.splice(0, PRELOAD_BATCH_SIZE).forEach(getRow));
      yield;
    }
  }

  return {
    getRow,
    preloadRows,
    listRows,
    countStoredRows: () => listStoredRowIds().length,
    setRow: (rowId: string, row: Row) => writeRow(rowId, row),
    deleteRow: (rowId: string) => writeRow(rowId, undefined),
    subscribe: (listener: () => void) => subscribeToTable(store, tableId, listener),
  };
}
