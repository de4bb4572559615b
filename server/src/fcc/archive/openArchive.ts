import path from 'node:path';
import { text } from 'node:stream/consumers';
import { IngestError } from '../IngestError';
import { parseCounts } from './parseCounts';
import { listZipMembers, readZipMember, type ZipMember } from './zipMembers';

const MAX_COUNTS_BYTES = 16_384;

/** As in the names of daily archives, indexed by `Date.getUTCDay()`. */
export const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const DAILY_FILE_NAME_PATTERN = new RegExp(`([al])_am_(?:${WEEKDAY_NAMES.join('|')})`);

export type DatasetName = 'licenses' | 'applications';

export const FILE_NAME_PREFIXES: Record<DatasetName, string> = { licenses: 'l', applications: 'a' };

export interface Archive {
  dataset: DatasetName;
  /** A weekly archive holds the whole dataset, a daily archive the records that changed on one day. */
  period: 'weekly' | 'daily';
  createdAt: Date;
  /** True for a day without changes. */
  isEmpty: boolean;
  /** As declared in `counts`, by record type. */
  lineCounts: ReadonlyMap<string, number>;
  findMember: (recordType: string) => ZipMember | undefined;
  /** In bytes after expansion; 0 for an absent member. */
  getMemberSize: (recordType: string) => number;
}

/** Reads the directory and the `counts` member of an FCC archive. Holds no open file. */
export async function openArchive(archivePath: string): Promise<Archive> {
  const members = await listZipMembers(archivePath);
  const countsMember = members.get('COUNTS');
  if (!countsMember || countsMember.entry.uncompressedSize > MAX_COUNTS_BYTES)
    throw new IngestError(
      `the archive has no counts member of at most ${MAX_COUNTS_BYTES} bytes, which dates it`,
    );
  const { createdAt, lineCounts, hasDailyPaths } = parseCounts(await text(readZipMember(countsMember)));
  const findMember = (recordType: string) => members.get(`${recordType}.DAT`);
  const getMemberSize = (recordType: string) => findMember(recordType)?.entry.uncompressedSize ?? 0;
  // Only its name identifies the archive of a day without changes.
  const dailyPrefix = DAILY_FILE_NAME_PATTERN.exec(path.basename(archivePath).toLowerCase())?.[1];
  const hasApplications = ['AD', 'VC'].some(
    (recordType) => findMember(recordType) ?? lineCounts.has(recordType),
  );
  return {
    dataset: hasApplications || dailyPrefix === FILE_NAME_PREFIXES.applications ? 'applications' : 'licenses',
    period: hasDailyPaths || dailyPrefix ? 'daily' : 'weekly',
    createdAt,
    isEmpty: getMemberSize('HD') + getMemberSize('AD') === 0,
    lineCounts,
    findMember,
    getMemberSize,
  };
}
