import { formatPhonetics } from '@callsign-lookup/core';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { CallsignText } from '../../ui/CallsignText';

/** The number of characters in the display size that fit one line of a 320 pt screen. */
const MAX_DISPLAY_LENGTH = 11;

export const CallsignHeading = memo(function CallsignHeading({ callsign }: { callsign: string }) {
  const isLong = callsign.length > MAX_DISPLAY_LENGTH;
  return (
    <View>
      <CallsignText selectable role="heading" variant={isLong ? 'figure' : 'display'} callsign={callsign} />
      <AppText variant={isLong ? 'small' : 'body'} tone="secondary">
        {formatPhonetics(callsign)}
      </AppText>
    </View>
  );
});
