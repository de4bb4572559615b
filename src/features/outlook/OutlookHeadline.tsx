import type { BandRecommendation, OperatingSetup } from '@callsign-lookup/core';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { expandForSpeech, formatRecommendation, formatSetup } from './outlookText';

export function OutlookHeadline({
  recommendation,
  setup,
}: {
  recommendation: BandRecommendation;
  setup: OperatingSetup;
}) {
  const headline = formatRecommendation(recommendation);
  const setupText = formatSetup(setup);
  return (
    <View style={layout.shrink}>
      <AppText variant="heading" aria-label={expandForSpeech(headline)}>
        {headline}
      </AppText>
      <AppText variant="small" tone="secondary" aria-label={expandForSpeech(setupText)}>
        {setupText}
      </AppText>
    </View>
  );
}
