import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatUtcDateTime } from '@callsign-lookup/core';
import { Presets, SingleBar } from 'cli-progress';
import { migrateDatabase } from '../database/migrateDatabase';
import { createJobPool } from '../database/pools';
import { downloadArchive, runWithDownloadDirectory } from '../fcc/downloadArchive';
import { ingestArchive, type IngestOptions } from '../fcc/ingestArchive';
import type { IngestSummary } from '../fcc/ingestLog';
import { createLogger } from '../logger';
import { readSettings, settingsSchema } from '../settings';
import { StartupError } from '../StartupError';
import { runCommand } from './runCommand';
import { waitForShutdownSignal } from './waitForShutdownSignal';

const USAGE = `Usage: npm run ingest -- [--force] <archive path or URL>
  --force  replace the data with a weekly archive whatever its date and size`;

function parseCommandLine(): { source: string; isForced: boolean } {
  const { positionals, values } = parseArgs({ options: { force: { type: 'boolean' } }, strict: false });
  const { force = false, ...unknownOptions } = values;
  if (positionals.length !== 1 || typeof force !== 'boolean' || Object.keys(unknownOptions).length > 0)
    throw new StartupError(USAGE);
  return { source: positionals[0]!, isForced: force };
}

function ingestSource(
  source: string,
  options: Omit<IngestOptions, 'archivePath'>,
): Promise<IngestSummary | null> {
  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  if (!/^https?:\/\//i.test(source))
    return ingestArchive({ ...options, archivePath: path.resolve(process.env.INIT_CWD ?? '', source) });
  return runWithDownloadDirectory(async (outputDirectory) => {
    const download = await downloadArchive(source, { ...options, outputDirectory });
    return download && ingestArchive({ ...options, archivePath: download.archivePath });
  });
}

function formatSummary({
  dataset,
  period,
  createdAt,
  recordCount,
  malformedCount,
  warnings,
}: IngestSummary): string {
  const peakMemoryMb = (process.resourceUsage().maxRSS * 1024) / 1e6;
  const noun = recordCount === 1 ? dataset.slice(0, -1) : dataset;
  return [
    `Loaded ${recordCount.toLocaleString('en-US')} ${noun} from the ${period} archive of ${formatUtcDateTime(createdAt)}`,
    `Time: ${process.uptime().toFixed(1)} s. Peak memory: ${peakMemoryMb.toFixed(0)} MB. Malformed rows: ${malformedCount}.`,
    ...warnings.map((warning) => `Warning: ${warning}`),
  ].join('\n');
}

runCommand(async () => {
  const { source, isForced } = parseCommandLine();
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  await migrateDatabase(DATABASE_URL);

  const abortController = new AbortController();
  void waitForShutdownSignal().then(() => abortController.abort());
  const pool = createJobPool(DATABASE_URL, createLogger('silent'));
  const progressBar = new SingleBar(
    { format: '{bar} {percentage}% {step}', autopadding: true, clearOnComplete: true },
    Presets.shades_classic,
  );
  progressBar.start(1, 0, { step: 'Starting' });
  try {
    const summary = await ingestSource(source, {
      pool,
      isForced,
      signal: abortController.signal,
      onProgress: (step, fraction) => progressBar.update(fraction, { step }),
    }).finally(() => progressBar.stop());
    console.log(
      summary ? formatSummary(summary) : 'Nothing to load: the archive is empty or already loaded.',
    );
  } catch (error) {
    throw new StartupError(`Ingest failed: ${(error as Error).message}. The served data is intact.`);
  } finally {
    await pool.end();
  }
});
