import { once } from 'node:events';
import { from as copyFrom } from 'pg-copy-streams';
import type { IngestSession } from '../runIngestSession';
import { CopyEncoder } from './CopyEncoder';
import { runStagingTransaction, STAGING_SCHEMA } from './stagingSchema';

interface CopyTarget {
  encoder: CopyEncoder;
  /** Sends the encoded rows, and resolves when the connection accepts more. */
  flush: () => Promise<void>;
}

/** Fills a staging table with the rows that `writeRows` encodes, in the order of `columns`. */
export function copyIntoStaging<Result>(
  session: IngestSession,
  table: string,
  columns: string[],
  writeRows: (target: CopyTarget) => Result | Promise<Result>,
): Promise<Result> {
  return runStagingTransaction(session, async (client) => {
    // FREEZE enables index-only scans without a VACUUM. It requires a TRUNCATE in the same transaction.
    await client.query(`TRUNCATE ${STAGING_SCHEMA}.${table}`);
    const stream = client.query(
      copyFrom(`COPY ${STAGING_SCHEMA}.${table} (${columns.join(', ')}) FROM STDIN (FORMAT binary, FREEZE)`),
    );
    // pg-copy-streams emits `error` without destroying the stream, possibly between two writes.
    let failure: Error | undefined;
    stream.on('error', (error) => (failure ??= error));
    const encoder = new CopyEncoder();
    const takeBytes = () => {
      if (failure) throw failure;
      return encoder.takeBytes();
    };
    const flush = async () => {
      if (!stream.write(takeBytes())) await once(stream, 'drain');
    };

    const result = await writeRows({ encoder, flush });
    encoder.writeTrailer();
    await once(stream.end(takeBytes()), 'finish');
    return result;
  });
}
