import type { CalendarDate } from '@callsign-lookup/core';
import { z } from 'zod';
import { UpstreamError } from '../upstream/UpstreamError';

const ROW_PATTERN = /^([A-Z0-9/]{1,32})\s*,\s*(\d{4}-\d\d-\d\d)\s*,\s*\d\d:\d\d:\d\d$/i;
const MAX_MALFORMED_FRACTION = 0.01;
/** LoTW opened in 2003. */
const MIN_UPLOAD_DATE = '2003-01-01';

interface LotwActivityFile {
  lastUploadDates: Map<string, CalendarDate>;
  malformedRowCount: number;
}

/** Parses ARRL's `call,YYYY-MM-DD,HH:MM:SS` rows. Throws if `text` is another format or ends inside a row. */
export function parseLotwActivity(text: string): LotwActivityFile {
  const lines = text.trimEnd().split(/\r\n?|\n/);
  const lastUploadDates = new Map<string, CalendarDate>();
  const malformedLineNumbers: number[] = [];
  lines.forEach((line, lineIndex) => {
    const row = line.trim();
    const [, callsign, date] = ROW_PATTERN.exec(row) ?? [];
    if (callsign && date && date >= MIN_UPLOAD_DATE && z.regexes.date.test(date)) {
      const key = callsign.toUpperCase();
      if (date > (lastUploadDates.get(key) ?? '')) lastUploadDates.set(key, date);
    } else if (row !== '') {
      malformedLineNumbers.push(lineIndex + 1);
    }
  });

  const malformedRowCount = malformedLineNumbers.length;
  if (malformedRowCount > lastUploadDates.size * MAX_MALFORMED_FRACTION)
    throw new UpstreamError(
      `LoTW activity file has ${malformedRowCount} rows that are not "call,YYYY-MM-DD,HH:MM:SS", ` +
        `the first on line ${malformedLineNumbers[0]!}`,
    );
  if (malformedLineNumbers.at(-1) === lines.length && !/[\r\n]$/.test(text))
    throw new UpstreamError(`LoTW activity file is truncated on line ${lines.length}`);
  if (lastUploadDates.size === 0) throw new UpstreamError('LoTW activity file is empty');
  return { lastUploadDates, malformedRowCount };
}
