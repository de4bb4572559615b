import { spellCallsign } from '@callsign-lookup/core';
import { AppText, type AppTextProps } from './AppText';

/** A callsign that screen readers spell character by character. */
export function CallsignText({ callsign, ...props }: Omit<AppTextProps, 'children'> & { callsign: string }) {
  return (
    <AppText variant="callsign" tone="accent" aria-label={spellCallsign(callsign)} {...props}>
      {callsign}
    </AppText>
  );
}
