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

type HandleFailure = (fileName: string, error: unknown) => void;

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
  isForced = false,
): Promise<void> {
  const { pool, logger } = context;
  const servedTime = await findArchiveTime(pool, archive.dataset);
  try {
    const summary =
      (isForced || !servedTime || archive.createdAt > servedTime) &&
      (await loadArchive(context, archive, isForced));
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

/** Returns whether it succeeded. */
async function updateFromWeekly(context: UpdateContext, onFailure: HandleFailure): Promise<boolean> {
  const fileName = `complete/${FILE_NAME_PREFIXES[context.dataset]}_amat.zip`;
  // Dailies alone are a fraction of the data. The first weekly replaces them, and the newer ones are loaded again.
  const isFirstWeekly = (await findWeeklyRecordCount(context.pool, context.dataset)) === 0;
  try {
    const weekly = await downloadIfChanged(context, fileName);
    if (weekly) await loadIfNewer(context, weekly, isFirstWeekly);
    return true;
  } catch (error) {
    onFailure(fileName, error);
    return false;
  }
}

async function updateDataset(context: UpdateContext, onFailure: HandleFailure): Promise<void> {
  const hasCurrentWeekly = await updateFromWeekly(context, onFailure);
  const servedTime = await findArchiveTime(context.pool, context.dataset);
  if (!servedTime) return;

  // Daily names are reused each week, so only the archives themselves tell their order.
  const dailies: ChangedArchive[] = [];
  let firstGapTime = Infinity;
  for (const [weekday, weekdayName] of WEEKDAY_NAMES.entries()) {
    const fileName = `daily/${FILE_NAME_PREFIXES[context.dataset]}_am_${weekdayName}.zip`;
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
  // After a week a daily has been overwritten. Loading the others would make the weekly too old to fill that gap.
  const overwriteTime = servedTime.getTime() + 7 * DAY_MS;
  if (!hasCurrentWeekly && dailies.some(({ archive }) => archive.createdAt.getTime() > overwriteTime)) return;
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
 * order. After a failure it loads only archives that leave no gap. Throws if any archive failed.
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
