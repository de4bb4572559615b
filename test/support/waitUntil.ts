import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 50_000;
const POLL_INTERVAL_MS = 20;

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(readValue: () => Value | Promise<Value>): Promise<NonNullable<Value>> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${readValue.toString()}`);
}
