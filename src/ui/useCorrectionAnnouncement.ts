import { spellCallsign } from '@callsign-lookup/core';
import { useAnnouncement } from './useAnnouncement';

/** Announces the callsigns or patterns that are offered for rejected input. */
export function useCorrectionAnnouncement(corrections: readonly string[] = []): void {
  useAnnouncement(
    corrections.length > 0 ? `Did you mean ${corrections.map(spellCallsign).join(', or ')}?` : null,
  );
}
