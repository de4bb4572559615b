import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Archive } from '../archive/openArchive';
import type { IngestSession } from '../runIngestSession';
import { CopyEncoder } from '../staging/CopyEncoder';
import { copyIntoStaging, type SendBytes } from '../staging/copyIntoStaging';
import { encodeNameRows, NAME_COLUMNS } from './nameRows';

/** The EN member of a daily is smaller than this, and is read before a thread could start. */
const MIN_THREADED_BYTES = 2 ** 18;
const MAX_PENDING_BATCH_COUNT = 32;

type WriteBatches<Result> = (sendBatch: SendBytes) => Promise<Result>;

async function encodeInThread<Result>(
  writeBatches: WriteBatches<Result>,
  sendRows: SendBytes,
): Promise<Result> {
  const worker = new Worker(require.resolve('./nameRowsWorker'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  const messages = on(worker, 'message') as AsyncIterator<Uint8Array[], never>;
  const forwardRows = async () => sendRows((await messages.next()).value[0]!);
  let pendingCount = 0;
  try {
    const result = await writeBatches(async (batch) => {
      worker.postMessage(batch);
      if (pendingCount < MAX_PENDING_BATCH_COUNT) pendingCount++;
      else await forwardRows();
    });
    for (; pendingCount > 0; pendingCount--) await forwardRows();
    return result;
  } finally {
    await worker.terminate();
  }
}

/** Fills the staging `license_names` from the batches (see `encodeNameRows`) that `writeBatches` sends. */
export function copyNames<Result>(
  session: IngestSession,
  archive: Archive,
  writeBatches: WriteBatches<Result>,
): Promise<Result> {
  return copyIntoStaging(session, 'license_names', NAME_COLUMNS, (sendRows) => {
    if (archive.getMemberSize('EN') >= MIN_THREADED_BYTES) return encodeInThread(writeBatches, sendRows);
    const encoder = new CopyEncoder();
    return writeBatches((batch) => sendRows(encodeNameRows(batch, encoder)));
  });
}
