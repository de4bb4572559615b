import { IngestError } from '../IngestError';

const CREATION_TIME_PATTERN =
  /File Creation Date: +[A-Z][a-z]{2} ([A-Z][a-z]{2} +\d\d?) (\d\d:\d\d:\d\d) E([DS])T (\d{4})/;
const LINE_COUNT_PATTERN = /^ *(\d{1,10}) +(?:\S*\/)?([A-Z]{2})\.dat *$/gm;

export interface ArchiveCounts {
  createdAt: Date;
  /** By record type. */
  lineCounts: ReadonlyMap<string, number>;
  /** The FCC builds daily archives in directories named `licdayzipdata` and `appdayzipdata`. */
  hasDailyPaths: boolean;
}

/** Parses the `counts` member: the output of `date` in US Eastern time, then that of `wc -l`. */
export function parseCounts(text: string): ArchiveCounts {
  const [, day = '', time = '', dstCode, year = ''] = CREATION_TIME_PATTERN.exec(text) ?? [];
  const createdAt = new Date(year ? `${day} ${year} ${time} GMT${dstCode === 'D' ? '-0400' : '-0500'}` : NaN);
  if (Number.isNaN(createdAt.getTime()))
    throw new IngestError('counts has no line such as "File Creation Date: Wed Oct  1 08:00:23 EDT 2025"');
  return {
    createdAt,
    lineCounts: new Map([...text.matchAll(LINE_COUNT_PATTERN)].map((match) => [match[2]!, Number(match[1])])),
    hasDailyPaths: text.includes('dayzipdata/'),
  };
}
