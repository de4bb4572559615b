import type { IngestSession } from '../runIngestSession';
import { runStagingTransaction, STAGING_SCHEMA } from './stagingSchema';

const CONNECTION_COUNT = 4;
/** The connections already occupy the cores, so parallel workers only add overhead. More memory does not sort faster. */
const BUILD_SETTINGS = [
  "maintenance_work_mem = '16MB'",
  "work_mem = '128MB'",
  'max_parallel_maintenance_workers = 0',
  'max_parallel_workers_per_gather = 0',
  'jit = off',
]
  .map((setting) => `SET LOCAL ${setting}`)
  .join('; ');

/** Reads the migrations' indexes back from the served tables. Those with more columns take longer and are first. */
async function listIndexStatements({ lockClient }: IngestSession, tables: string[]): Promise<string[]> {
  const { rows } = await lockClient.query<{ statement: string }>(
    `SELECT replace(indexdef, format(' ON %I.', schemaname), ' ON ${STAGING_SCHEMA}.') AS statement
     FROM pg_indexes WHERE schemaname = current_schema() AND tablename = ANY($1)
     ORDER BY array_position($1, tablename), cardinality(string_to_array(indexdef, ',')) DESC`,
    [tables],
  );
  return rows.map(({ statement }) => statement);
}

/** Runs `otherStatements` and builds the indexes of `tables` in parallel, in that order of priority. */
export async function indexStagingTables(
  session: IngestSession,
  tables: string[],
  otherStatements: string[],
): Promise<void> {
  const queue = [...otherStatements, ...(await listIndexStatements(session, tables))];
  const statementCount = queue.length;
  let completedCount = 0;
  session.onProgress?.('Indexing', 0);

  async function drainQueue(): Promise<void> {
    for (let statement = queue.shift(); statement; statement = queue.shift()) {
      const text = `${BUILD_SETTINGS}; ${statement}`;
      await runStagingTransaction(session, (client) => client.query(text));
      session.onProgress?.('Indexing', ++completedCount / statementCount);
    }
  }

  await Promise.all(Array.from({ length: CONNECTION_COUNT }, drainQueue)).finally(() => queue.splice(0));
  const qualifiedTables = tables.map((table) => `${STAGING_SCHEMA}.${table}`);
  await runStagingTransaction(session, (client) =>
    client.query(`SET LOCAL default_statistics_target = 10; ANALYZE ${qualifiedTables.join(', ')}`),
  );
}
