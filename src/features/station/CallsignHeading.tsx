import { formatPhonetics } from '@callsign-lookup/core';
import { AppText } from '../../ui/AppText';
import { CallsignText } from '../../ui/CallsignText';

/** The number of characters in the display size that fit one line of a 320 pt screen. */
const MAX_DISPLAY_LENGTH = 11;

export function CallsignHeading({ callsign }: { callsign: string }) {
  const variant = callsign.length > MAX_DISPLAY_LENGTH ? 'figure' : 'display';
  return <CallsignText selectable role="heading" variant={variant} callsign={callsign} />;
}

export function CallsignPhonetics({ callsign }: { callsign: string }) {
  return (
    <AppText variant={callsign.length > MAX_DISPLAY_LENGTH ? 'small' : 'body'} tone="secondary">
      {formatPhonetics(callsign)}
    </AppText>
  );
}
