import { clearValidators } from '../upstream/downloadValidators';
import { ArchiveReader } from './archive/ArchiveReader';
import { FILE_NAME_PREFIXES, type Archive, type DatasetName } from './archive/openArchive';
import { applicationDataset } from './datasets/applicationDataset';
import type { Dataset } from './datasets/Dataset';
import { licenseDataset } from './datasets/licenseDataset';
import { IngestError, RefusedArchiveError } from './IngestError';
import { findArchiveTime, recordIngest, type IngestSummary } from './ingestLog';
import type { IngestSession } from './runIngestSession';
import { indexStagingTables } from './staging/indexStagingTables';
import { replaceServedTables, runPublishingTransaction } from './staging/publishing';
import { runWithStagingSchema } from './staging/stagingSchema';

const DATASETS: Record<DatasetName, Dataset> = { licenses: licenseDataset, applications: applicationDataset };

/** The FCC keeps ended licenses and decided applications, so a complete archive does not shrink. */
const MIN_WEEKLY_SIZE_PERCENT = 80;

async function checkWeeklySize(
  session: IngestSession,
  { dataset }: Archive,
  recordCount: number,
): Promise<void> {
  const servedCount = await DATASETS[dataset].countServedRecords(session.pool);
  if (100 * recordCount < MIN_WEEKLY_SIZE_PERCENT * servedCount)
    throw new RefusedArchiveError(
      `the weekly archive is far smaller than the data it would replace: ${recordCount} ${dataset}, ` +
        `less than ${MIN_WEEKLY_SIZE_PERCENT}% of ${servedCount}`,
    );
}

/**
 * Loads `archive` into staging tables and publishes it in one transaction. Returns `null` if there is nothing to
 * load. `isForced` accepts a weekly archive whatever its date and size.
 */
export async function loadArchive(
  session: IngestSession,
  archive: Archive,
  isForced = false,
): Promise<IngestSummary | null> {
  const { dataset, period, createdAt } = archive;
  if (isForced && period === 'daily') throw new IngestError('only a weekly archive can be forced');
  const servedTime = await findArchiveTime(session.pool, dataset);
  // A day without changes must not make an empty database look loaded.
  if (!servedTime && period === 'daily' && archive.isEmpty) return null;
  if (servedTime && !isForced && createdAt <= servedTime) {
    if (createdAt.getTime() === servedTime.getTime()) return null;
    throw new RefusedArchiveError(
      `the archive of ${createdAt.toISOString()} is older than the loaded data of ${servedTime.toISOString()}`,
    );
  }

  const { tables, derivationStatements, stageRecords } = DATASETS[dataset];
  const reader = new ArchiveReader(archive, session);
  return runWithStagingSchema(session, tables, async (hadStaleSchema) => {
    const { warnings } = reader;
    if (hadStaleSchema) warnings.push('an earlier ingest did not finish; its unpublished data was discarded');
    const { recordCount, mergeChanges } = await stageRecords(session, reader);
    const summary = {
      dataset,
      period,
      createdAt,
      recordCount,
      malformedCount: reader.malformedCount,
      warnings,
    };
    if (period === 'weekly') {
      if (recordCount === 0) throw new IngestError(`the weekly archive has no well-formed ${dataset}`);
      if (!isForced) await checkWeeklySize(session, archive, recordCount);
      await indexStagingTables(session, tables, derivationStatements);
      await runPublishingTransaction(session, async (client) => {
        await recordIngest(client, summary);
        // Archives that the nightly job has loaded can be newer than the data again.
        if (isForced) await clearValidators(client, `%/${FILE_NAME_PREFIXES[dataset]}_am%.zip`);
        await replaceServedTables(client, tables);
      });
    } else {
      const skippedCount = await runPublishingTransaction(session, async (client) => {
        await recordIngest(client, summary);
        return archive.isEmpty ? 0 : mergeChanges(client);
      });
      if (skippedCount > 0)
        warnings.push(
          `${dataset} kept because the loaded version is newer or more complete: ${skippedCount}`,
        );
      // Restores index-only scans on the changed pages, which are too few to trigger autovacuum.
      await session.lockClient.query(`VACUUM (INDEX_CLEANUP ON, TRUNCATE false) ${tables.join(', ')}`);
    }
    return summary;
  });
}
