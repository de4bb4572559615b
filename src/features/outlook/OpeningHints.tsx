import { computeBandOutlooks, recommendBands } from '@callsign-lookup/core';
import { AppText } from '../../ui/AppText';
import { expandForSpeech, formatBandList, formatOpeningStart } from './outlookText';
import { useBandOutlook, type OutlookInputs } from './useBandOutlook';

function HintText({ text }: { text: string }) {
  return (
    <AppText variant="small" aria-label={expandForSpeech(text)}>
      {text}
    </AppText>
  );
}

/** Names an FT8 opening now, or a later one when the selected mode has none all day. */
export function Ft8Hint({ outlook }: { outlook: ReturnType<typeof useBandOutlook> }) {
  const { recommendation, predictions, setup, currentHourUtc } = outlook;
  if (recommendation.status === 'openNow') return null;
  const ft8Recommendation = recommendBands(
    computeBandOutlooks(predictions, { ...setup, mode: 'FT8' }),
    currentHourUtc,
  );
  if (ft8Recommendation.status === 'openNow')
    return <HintText text={`Open now for FT8: ${formatBandList(ft8Recommendation.bands)}`} />;
  if (ft8Recommendation.status === 'opensLater' && recommendation.status === 'closed')
    return <HintText text={`Next opening for FT8: ${formatOpeningStart(ft8Recommendation)}`} />;
  return null;
}

export function LongPathHint({ inputs }: { inputs: OutlookInputs }) {
  const { recommendation } = useBandOutlook(inputs, 'long');
  if (recommendation.status !== 'openNow') return null;
  return <HintText text={`Open now by long path: ${formatBandList(recommendation.bands)}`} />;
}
