import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/**
 * Copies only fields that cannot hold request data or credentials. PostgreSQL quotes parameter values in its
 * messages, so its errors are identified by SQLSTATE `code` and `routine`.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Object)) return { type: typeof error };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return {
    type: name,
    code,
    ...(error instanceof DatabaseError ? { type: 'DatabaseError', routine: error.routine } : { message }),
    frames: stack?.replace(message, '').match(/(?<=^ +at ).+/gm),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Creates a JSON logger. Log an error as `logger.error({ error }, 'constant message')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
