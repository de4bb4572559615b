import { createWriteStream } from 'node:fs';
import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS } from '@callsign-lookup/core';
import { fetchWithLimits, type LimitedRequest } from '../upstream/fetchWithLimits';
import type { IngestControls } from './IngestControls';
import { IngestError, MissingArchiveError } from './IngestError';

/** The largest FCC amateur archive has about 320 MB. */
const MAX_DOWNLOAD_BYTES = 2 ** 31;
const DOWNLOAD_TIMEOUT_MS = HOUR_MS;
const DIRECTORY_PREFIX = 'callsign-lookup-download-';
const STALE_DIRECTORY_AGE_MS = 3 * DOWNLOAD_TIMEOUT_MS;
const NOT_MODIFIED = 304;
/** The FCC redirects a request for a missing file to an HTML page. */
const MISSING_FILE_STATUSES = [302, 404];

interface DownloadOptions extends IngestControls {
  outputDirectory: string;
  headers?: Record<string, string>;
  maxBytes?: number;
  timeoutMs?: number;
}

interface Download {
  archivePath: string;
  headers: Headers;
}

/** Saves `url` in `outputDirectory` under its own file name. Returns `null` if the server answers 304. */
export async function downloadArchive(url: string, options: DownloadOptions): Promise<Download | null> {
  const {
    outputDirectory,
    headers,
    signal,
    maxBytes = MAX_DOWNLOAD_BYTES,
    timeoutMs = DOWNLOAD_TIMEOUT_MS,
  } = options;
  const request: LimitedRequest = {
    headers,
    signal,
    timeoutMs,
    maxBodyBytes: maxBytes,
    redirect: 'manual',
    onProgress: (fraction) => options.onProgress?.('Downloading', fraction),
  };
  try {
    return await fetchWithLimits(url, request, async (response, body) => {
      if (response.status === NOT_MODIFIED) return null;
      if (MISSING_FILE_STATUSES.includes(response.status))
        throw new MissingArchiveError(`the server has no such archive (HTTP status ${response.status})`);
      if (response.status !== 200)
        throw new IngestError(`the download failed with HTTP status ${response.status}`);
      const archivePath = path.join(outputDirectory, path.basename(new URL(url).pathname) || 'archive.zip');
      await pipeline(body, createWriteStream(archivePath));
      return { archivePath, headers: response.headers };
    });
  } catch (error) {
    if (error instanceof IngestError) throw error;
    const { message, cause } = error as Error & { cause?: Error };
    throw new IngestError(`the download is incomplete: ${cause?.message || message}`, { cause: error });
  }
}

/** Removes what a killed process left. A directory of another user cannot be removed, which is not an error. */
async function removeStaleDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(DIRECTORY_PREFIX));
  await Promise.allSettled(
    names.map(async (name) => {
      const directory = path.join(tmpdir(), name);
      if (Date.now() - (await lstat(directory)).mtimeMs > STALE_DIRECTORY_AGE_MS)
        await rm(directory, { recursive: true });
    }),
  );
}

export async function runWithDownloadDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  await removeStaleDirectories();
  const directory = await mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
