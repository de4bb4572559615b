import { setTimeout as sleep } from 'node:timers/promises';

/** Below the 10 s after which container runtimes send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 9_000;

/**
 * Resolves on the first SIGINT or SIGTERM, and exits with code 1 if the process outlives the shutdown timeout.
 * Further signals are ignored, because npm forwards a Ctrl-C that the terminal has already delivered.
 */
export async function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  void sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }).then(() => {
    console.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms of ${signal}`);
    process.exit(1);
  });
  return signal;
}
