import type { Pool } from 'pg';
import { openArchive } from './archive/openArchive';
import type { IngestControls } from './IngestControls';
import type { IngestSummary } from './ingestLog';
import { loadArchive } from './loadArchive';
import { runIngestSession } from './runIngestSession';

export interface IngestOptions extends IngestControls {
  /** Must have no statement timeout, and room for six connections. */
  pool: Pool;
  archivePath: string;
  isForced?: boolean;
}

/** Loads one archive file under the ingest lock. See `loadArchive`. */
export function ingestArchive({
  archivePath,
  isForced,
  ...sessionOptions
}: IngestOptions): Promise<IngestSummary | null> {
  return runIngestSession(sessionOptions, async (session) =>
    loadArchive(session, await openArchive(archivePath), isForced),
  );
}
