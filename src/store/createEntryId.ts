import { v4 as createUuid } from 'uuid';

/** Hermes has no `crypto.getRandomValues`, and these identifiers need not be unpredictable. */
export function createEntryId(): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}
