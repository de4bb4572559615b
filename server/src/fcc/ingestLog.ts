import type { Pool, PoolClient } from 'pg';
import type { Archive, DatasetName } from './archive/openArchive';

export interface IngestSummary extends Pick<Archive, 'dataset' | 'period' | 'createdAt'> {
  /** The number of licenses or applications in the archive. */
  recordCount: number;
  malformedCount: number;
  warnings: string[];
}

/** Returns the time at which the FCC created the archive that was loaded last, or `null` before the first. */
export async function findArchiveTime(pool: Pool, dataset: DatasetName): Promise<Date | null> {
  const { rows } = await pool.query<{ createdAt: Date }>({
    name: 'find-archive-time',
    text: 'SELECT archive_created_at AS "createdAt" FROM fcc_ingests WHERE dataset = $1 ORDER BY id DESC LIMIT 1',
    values: [dataset],
  });
  return rows[0]?.createdAt ?? null;
}

export async function findWeeklyRecordCount(pool: Pool, dataset: DatasetName): Promise<number> {
  const { rows } = await pool.query<{ recordCount: number }>(
    `SELECT record_count AS "recordCount" FROM fcc_ingests
     WHERE dataset = $1 AND period = 'weekly' ORDER BY id DESC LIMIT 1`,
    [dataset],
  );
  return rows[0]?.recordCount ?? 0;
}

export async function recordIngest(
  client: PoolClient,
  { dataset, period, createdAt, recordCount, malformedCount }: IngestSummary,
): Promise<void> {
  await client.query(
    `INSERT INTO fcc_ingests (dataset, period, archive_created_at, record_count, malformed_count)
     VALUES ($1, $2, $3, $4, $5)`,
    [dataset, period, createdAt, recordCount, malformedCount],
  );
}
