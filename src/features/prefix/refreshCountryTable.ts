import { DAY_MS, parseCountryFileIncrementally, toCalendarDate } from '@callsign-lookup/core';
import { z } from 'zod';
import { fetchCountryFile } from '../../api/server/countryFile';
import type { Clock } from '../../platform/Platform';
import type { Documents, StoredDocument } from '../../store/documents';
import { COUNTRY_TABLE_DOCUMENT, selectNewestTable } from './countryTableDocument';

const CHECK_INTERVAL_MS = DAY_MS;
const TIME_SLICE_MS = 8;
const CHECK_TIME_DOCUMENT: StoredDocument<number> = { name: 'countryTableCheckedAt', schema: z.number() };

interface RefreshOptions {
  serverUrl: string;
  documents: Documents;
  clock: Clock;
  signal: AbortSignal;
}

/** Runs `steps` to completion, and lets the event loop handle input between time slices. */
async function runInTimeSlices<Result>(steps: Generator<undefined, Result>): Promise<Result> {
  let sliceStartTime = performance.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  }
}

/** Stores the server's country file if it is valid and newer. A rejection leaves the current table in use. */
export async function refreshCountryTable({
  serverUrl,
  documents,
  clock,
  signal,
}: RefreshOptions): Promise<void> {
  const now = clock.now();
  if (Math.abs(now - (documents.get(CHECK_TIME_DOCUMENT) ?? 0)) < CHECK_INTERVAL_MS) return;

  const { releaseDate } = selectNewestTable(documents.get(COUNTRY_TABLE_DOCUMENT));
  const countryFile = await fetchCountryFile(serverUrl, releaseDate, signal);
  // Recorded before parsing, so that an invalid file is not downloaded again on each return to the app.
  documents.set(CHECK_TIME_DOCUMENT, now);
  if (countryFile === null) return;

  const data = await runInTimeSlices(parseCountryFileIncrementally(countryFile));
  // A release dated in the future would block every genuine one until that date.
  if (data.releaseDate > releaseDate && data.releaseDate <= toCalendarDate(now + DAY_MS)) {
    documents.set(COUNTRY_TABLE_DOCUMENT, data);
  }
}
