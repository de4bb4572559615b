import { MINUTE_MS } from '@callsign-lookup/core';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../database/runInTransaction';
import type { Logger } from '../logger';
import { readConditionalHeaders, saveValidators } from '../upstream/downloadValidators';
import { fetchUpstream } from '../upstream/fetchUpstream';
import { UpstreamError } from '../upstream/UpstreamError';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ReferenceFile {
  /** Relative to the base URL of its service. */
  path: string;
  maxBodyBytes: number;
  /** Validates and stores `body` inside a transaction, and returns fields for the log. */
  load: (client: PoolClient, body: string) => Promise<object>;
}

interface RefreshOptions {
  baseUrl: string;
  pool: Pool;
  logger: Logger;
  signal: AbortSignal;
}

/** Downloads a file if it has changed and loads it. On any failure, the stored copy stays as it was. */
export async function refreshReferenceFile(
  { path, maxBodyBytes, load }: ReferenceFile,
  { baseUrl, pool, logger, signal }: RefreshOptions,
): Promise<void> {
  const { status, headers, body } = await fetchUpstream(`${baseUrl}/${path}`, {
    headers: await readConditionalHeaders(pool, path),
    signal,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxBodyBytes,
  });
  if (status === 304) {
    logger.info({ path }, 'reference file unchanged');
    return;
  }
  if (status !== 200) throw new UpstreamError(`download of ${path} returned HTTP ${status}`);

  const summary = await runInTransaction(pool, async (client) => {
    // Written first, so that its row lock serializes concurrent loads of the same file.
    await saveValidators(client, path, headers);
    return load(client, body);
  });
  logger.info({ path, ...summary }, 'reference file loaded');
}
