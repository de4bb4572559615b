import path from 'node:path';
import type { Pool } from 'pg';
import { writeArchive } from '../../dev/fccArchive';
import { runWithDownloadDirectory } from '../../server/src/fcc/downloadArchive';
import { ingestArchive, type IngestOptions } from '../../server/src/fcc/ingestArchive';

type ArchiveOptions = Parameters<typeof writeArchive>[1] &
  Omit<IngestOptions, 'pool' | 'archivePath'> & {
    /** A name such as `l_am_mon.zip` or `a_am_mon.zip` makes the archive a daily. */
    fileName?: string;
  };

/** Writes `members` to a temporary archive and ingests it. */
export function ingestMembers(
  pool: Pool,
  { createdAt, members, fileName = 'weekly.zip', ...options }: ArchiveOptions,
) {
  return runWithDownloadDirectory(async (directory) => {
    const archivePath = path.join(directory, fileName);
    await writeArchive(archivePath, { createdAt, members });
    return ingestArchive({ ...options, pool, archivePath });
  });
}
