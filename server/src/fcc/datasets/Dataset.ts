import type { Pool, PoolClient } from 'pg';
import type { ArchiveReader } from '../archive/ArchiveReader';
import type { IngestSession } from '../runIngestSession';

interface StagedRecords {
  /** The number of licenses or applications in the archive. */
  recordCount: number;
  /** Applies a daily archive to the served tables. Returns the number of records that were not applied. */
  mergeChanges: (client: PoolClient) => Promise<number>;
}

/** What differs between the ingest of licenses and that of applications. */
export interface Dataset {
  /** The tables that a weekly archive replaces, the one with the slowest index first. */
  tables: string[];
  /** Fill the staging tables that are computed from other staging tables. */
  derivationStatements: string[];
  /** Returns the `recordCount` that a complete weekly archive is expected to have. */
  countServedRecords: (pool: Pool) => Promise<number>;
  stageRecords: (session: IngestSession, reader: ArchiveReader) => Promise<StagedRecords>;
}
