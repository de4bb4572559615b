import { z } from 'zod';
import type { KeyValueStorage } from '../platform/Platform';
import type { ReportProblem } from './storageProblems';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

const formatVersionSchema = z.int().positive();

export type RowPersistence = ReturnType<typeof createRowPersistence>;

/**
 * Stores each row as JSON under its own key. The persisters of tinybase are not used: they rewrite the whole
 * store on each change, overwrite content that they cannot parse, and hide failed writes.
 */
export function createRowPersistence(storage: KeyValueStorage, reportProblem: ReportProblem) {
  /** Keys with unreadable content that could not be copied to the quarantine. */
  const protectedKeys = new Set<string>();

  function quarantineValue(key: string): void {
    reportProblem('unreadableData');
    try {
      let copyIndex = 0;
      while (storage.getString(`quarantine/${copyIndex}/${key}`) !== undefined) copyIndex++;
      storage.setString(`quarantine/${copyIndex}/${key}`, storage.getString(key) ?? '');
      storage.remove(key);
    } catch {
      protectedKeys.add(key);
    }
  }

  function readValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    try {
      const text = storage.getString(key);
      return text === undefined ? undefined : schema.parse(JSON.parse(text));
    } catch {
      quarantineValue(key);
      return undefined;
    }
  }

  const storedVersion = readValue(FORMAT_VERSION_KEY, formatVersionSchema);
  const isNewerFormat = storedVersion !== undefined && storedVersion > FORMAT_VERSION;

  /** Removes `key` when `value` is `undefined`. A value that `schema` rejects is a failed write. */
  function writeValue<Value>(key: string, schema: z.ZodType<Value>, value: Value | undefined): void {
    if (isNewerFormat) return;
    try {
      if (protectedKeys.has(key)) reportProblem('writeFailed');
      else if (value === undefined) storage.remove(key);
      else storage.setString(key, JSON.stringify(schema.parse(value)));
    } catch {
      reportProblem('writeFailed');
    }
  }

  if (isNewerFormat) reportProblem('newerFormat');
  if (storedVersion === undefined) writeValue(FORMAT_VERSION_KEY, formatVersionSchema, FORMAT_VERSION);

  return {
    readValue: <Value>(key: string, schema: z.ZodType<Value>) =>
      isNewerFormat ? undefined : readValue(key, schema),
    writeValue,
    listKeys: storage.listKeys,
  };
}
