import type { Pool, PoolClient } from 'pg';

/** Returns the request headers to which a server answers 304 if `fileName` is unchanged since its last load. */
export async function readConditionalHeaders(pool: Pool, fileName: string): Promise<Record<string, string>> {
  const { rows } = await pool.query<{ etag: string | null; lastModified: string | null }>(
    'SELECT etag, last_modified AS "lastModified" FROM reference_downloads WHERE file_name = $1',
    [fileName],
  );
  const { etag, lastModified } = rows[0] ?? {};
  return {
    // Without this header, fetch adds `no-cache`, to which some servers never answer 304.
    'Cache-Control': 'max-age=0',
    ...(etag && { 'If-None-Match': etag }),
    ...(lastModified && { 'If-Modified-Since': lastModified }),
  };
}

/** Stores the validators of `responseHeaders`. They must not be committed unless the download is loaded. */
export async function saveValidators(
  database: Pool | PoolClient,
  fileName: string,
  responseHeaders: Headers,
): Promise<void> {
  await database.query(
    `INSERT INTO reference_downloads (file_name, etag, last_modified) VALUES ($1, $2, $3)
     ON CONFLICT (file_name) DO UPDATE SET etag = excluded.etag, last_modified = excluded.last_modified`,
    [fileName, responseHeaders.get('ETag'), responseHeaders.get('Last-Modified')],
  );
}

/** Makes the next request unconditional for each file whose name matches the LIKE pattern `fileNamePattern`. */
export async function clearValidators(client: PoolClient, fileNamePattern: string): Promise<void> {
  await client.query('DELETE FROM reference_downloads WHERE file_name LIKE $1', [fileNamePattern]);
}
