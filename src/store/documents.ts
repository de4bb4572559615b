import { z } from 'zod';
import { createTable, subscribeToTable, type Table, type TableDependencies } from './table';

/** A single JSON value that a feature stores. Declare it once, as a module constant. */
export interface StoredDocument<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export type Documents = ReturnType<typeof createDocuments>;

/** Each document is one row of `tableId`, validated by the document's own schema. */
export function createDocuments(dependencies: TableDependencies, tableId: string) {
  const tablesByName = new Map<string, Table<{ value: unknown }>>();

  function getTable({ name, schema }: StoredDocument<unknown>) {
    const table =
      tablesByName.get(name) ?? createTable(dependencies, { tableId, schema: z.object({ value: schema }) });
    tablesByName.set(name, table);
    return table;
  }

  return {
    get: <Value>(document: StoredDocument<Value>) =>
      getTable(document).getRow(document.name)?.value as Value | undefined,
    set: <Value>(document: StoredDocument<Value>, value: Value) =>
      getTable(document).setRow(document.name, { value }),
    subscribe: (listener: () => void) => subscribeToTable(dependencies.store, tableId, listener),
  };
}
