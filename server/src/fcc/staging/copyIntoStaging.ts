import { once } from 'node:events';
import { from as copyFrom } from 'pg-copy-streams';
import type { IngestSession } from '../runIngestSession';
import { runStagingTransaction, STAGING_SCHEMA } from './stagingSchema';

/** The signature, the flags and the length of the header extension. */
const HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
const TRAILER = Buffer.from([0xff, 0xff]);
/** Lets the parser continue while PostgreSQL waits for a WAL flush. */
const BUFFER_BYTES = 2 ** 22;

/** Resolves when the receiver accepts more. */
export type SendBytes = (bytes: Uint8Array) => Promise<void>;

/** Fills a staging table with the rows that `writeRows` sends: `columns`, encoded by a `CopyEncoder`. */
export function copyIntoStaging<Result>(
  session: IngestSession,
  table: string,
  columns: string[],
  writeRows: (sendRows: SendBytes) => Promise<Result>,
): Promise<Result> {
  return runStagingTransaction(session, async (client) => {
    // FREEZE enables index-only scans without a VACUUM. It requires a TRUNCATE in the same transaction.
    await client.query(`TRUNCATE ${STAGING_SCHEMA}.${table}`);
    const stream = client.query(
      copyFrom(`COPY ${STAGING_SCHEMA}.${table} (${columns.join(', ')}) FROM STDIN (FORMAT binary, FREEZE)`, {
        highWaterMark: BUFFER_BYTES,
      }),
    );
    // pg-copy-streams emits `error` without destroying the stream, possibly between two writes.
    let failure: Error | undefined;
    stream.on('error', (error) => (failure ??= error));
    const sendBytes: SendBytes = async (bytes) => {
      if (failure) throw failure;
      if (!stream.write(bytes)) await once(stream, 'drain');
    };

    await sendBytes(HEADER);
    const result = await writeRows(sendBytes);
    if (failure) throw failure;
    await once(stream.end(TRAILER), 'finish');
    return result;
  });
}
