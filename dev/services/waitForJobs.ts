import { setTimeout as sleep } from 'node:timers/promises';
import { runWithClient } from '../../server/src/database/runWithClient';

const POLL_INTERVAL_MS = 50;

/** Resolves when the jobs `jobIds` have succeeded, and rejects as soon as one of them fails. */
export async function waitForJobs(databaseUrl: string, jobIds: readonly string[]): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    for (;;) {
      const { rows } = await client.query<{ name: string; error: string | null }>(
        'SELECT task_identifier AS name, last_error AS error FROM graphile_worker.jobs WHERE id = ANY ($1)',
        [jobIds],
      );
      if (rows.length === 0) return;
      for (const { name, error } of rows) if (error !== null) throw new Error(`Job ${name} failed: ${error}`);
      await sleep(POLL_INTERVAL_MS);
    }
  });
}
