import { DAY_MS } from '@callsign-lookup/core';
import type { Pool } from 'pg';
import type { Logger } from '../logger';
import { readConditionalHeaders, saveValidators } from '../upstream/downloadValidators';
import {
  FILE_NAME_PREFIXES,
  openArchive,
  WEEKDAY_NAMES,
  type Archive,
  type DatasetName,
} from './archive/openArchive';
import { downloadArchive, runWithDownloadDirectory } from './downloadArchive';
import { IngestError, MissingArchiveError, RefusedArchiveError } from './IngestError';
import { findArchiveTime, findWeeklyRecordCount } from './ingestLog';
import { loadArchive } from './loadArchive';
import { runIngestSession, type IngestSession } from './runIngestSession';

interface UpdateOptions {
  pool: Pool;
  fccUrl: string;
  logger: Logger;
  signal?: AbortSignal;
}

interface UpdateContext extends IngestSession, UpdateOptions {
  dataset: DatasetName;
  outputDirectory: string;
}

interface ChangedArchive {
  fileName: string;
  archive: Archive;
  headers: Headers;
}

async function downloadIfChanged(context: UpdateContext, fileName: string): Promise<ChangedArchive | null> {
  const headers = await readConditionalHeaders(context.pool, fileName);
  const download = await downloadArchive(`${context.fccUrl}/${fileName}`, { ...context, headers });
  return (
    download && { fileName, archive: await openArchive(download.archivePath), headers: download.headers }
  );
}

async function loadIfNewer(
  context: UpdateContext,
  { fileName, archive, headers }: ChangedArchive,
): Promise<void> {
  const { pool, logger } = context;
  const servedTime = await findArchiveTime(pool, archive.dataset);
  try {
    const summary = (!servedTime || archive.createdAt > servedTime) && (await loadArchive(context, archive));
    if (summary)
      logger[summary.warnings.length > 0 ? 'warn' : 'info']({ fileName, ...summary }, 'FCC archive loaded');
    else
      logger.info({ fileName, createdAt: archive.createdAt }, 'FCC archive skipped: not newer than the data');
  } catch (error) {
    if (error instanceof RefusedArchiveError) await saveValidators(pool, fileName, headers);
    throw error;
  }
  await saveValidators(pool, fileName, headers);
}

/** Returns the start of the first UTC day after `servedTime` on which the FCC builds the daily of `weekday`. */
function getNextBuildTime(servedTime: Date, weekday: number): number {
  const dayCount = 1 + ((weekday - servedTime.getUTCDay() + 7) % 7);
  return (Math.floor(servedTime.getTime() / DAY_MS) + dayCount) * DAY_MS;
}

/** Calls `onFailure` for each archive that could not be loaded. */
async function updateDataset(
  context: UpdateContext,
  onFailure: (fileName: string, error: unknown) => void,
): Promise<void> {
  const prefix = FILE_NAME_PREFIXES[context.dataset];
  const weeklyName = `complete/${prefix}_amat.zip`;
  try {
    const weekly = await downloadIfChanged(context, weeklyName);
    if (weekly) await loadIfNewer(context, weekly);
  } catch (error) {
    // A newer daily would make the weekly too old to load on the next attempt.
    onFailure(weeklyName, error);
    return;
  }
  const servedTime = await findArchiveTime(context.pool, context.dataset);
  if (!servedTime) return;
  if ((await findWeeklyRecordCount(context.pool, context.dataset)) === 0)
    context.logger.warn(
      { fileName: weeklyName },
      'the data is only dailies: ingest the weekly archive with --force',
    );

  // Daily names are reused each week, so only the archives themselves tell their order.
  const dailies: ChangedArchive[] = [];
  let firstGapTime = Infinity;
  for (const [weekday, weekdayName] of WEEKDAY_NAMES.entries()) {
    const fileName = `daily/${prefix}_am_${weekdayName}.zip`;
    try {
      const daily = await downloadIfChanged(context, fileName);
      if (daily) dailies.push(daily);
    } catch (error) {
      if (error instanceof MissingArchiveError) {
        context.logger.info({ fileName }, 'FCC archive not published');
        continue;
      }
      onFailure(fileName, error);
      firstGapTime = Math.min(firstGapTime, getNextBuildTime(servedTime, weekday));
    }
  }
  dailies.sort((a, b) => a.archive.createdAt.getTime() - b.archive.createdAt.getTime());
  for (const daily of dailies.filter(({ archive }) => archive.createdAt.getTime() < firstGapTime)) {
    try {
      await loadIfNewer(context, daily);
    } catch (error) {
      onFailure(daily.fileName, error);
      return;
    }
  }
}

/**
 * Brings licenses, then applications, up to date: the weekly archive if it is new, then each newer daily in date
 * order. No archive is loaded past one that failed, so a retry leaves no gap. Throws if any archive failed.
 */
export async function updateFccData(options: UpdateOptions): Promise<void> {
  const failures: string[] = [];
  const recordFailure = (fileName: string, error: unknown) => {
    if (!(error instanceof IngestError) || options.signal?.aborted) throw error;
    failures.push(`${fileName}: ${error.message}`);
  };
  await runIngestSession(options, async (session) => {
    for (const dataset of ['licenses', 'applications'] as const)
      await runWithDownloadDirectory((outputDirectory) =>
        updateDataset({ ...options, ...session, dataset, outputDirectory }, recordFailure),
      );
  });
  if (failures.length > 0) throw new IngestError(failures.join('; '));
}
