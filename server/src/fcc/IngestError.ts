/** An ingest was refused or failed for a reason that `message` explains to the server's operator. */
export class IngestError extends Error {
  override readonly name: string = 'IngestError';
}

/** The archive is intact, but it is older or far smaller than the served data. A new download would not help. */
export class RefusedArchiveError extends IngestError {
  override readonly name = 'RefusedArchiveError';
}

/** The server has no archive at the URL. */
export class MissingArchiveError extends IngestError {
  override readonly name = 'MissingArchiveError';
}
