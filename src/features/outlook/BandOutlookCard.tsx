import {
  computeBandOutlooks,
  isRegionCentre,
  recommendBands,
  type BandRecommendation,
  type StationPosition,
} from '@callsign-lookup/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { OutlookHeadline } from './OutlookHeadline';
import { expandForSpeech, formatBandList } from './outlookText';
import { OutlookUnavailable } from './OutlookUnavailable';
import { StormWarning } from './OutlookWarning';
import { useBandOutlook, useOutlookInputs, type OutlookInputs } from './useBandOutlook';

function OpenBandsHint({ label, recommendation }: { label: string; recommendation: BandRecommendation }) {
  if (recommendation.status !== 'openNow') return null;
  const hint = `${label}: ${formatBandList(recommendation.bands)}`;
  return (
    <AppText variant="small" aria-label={expandForSpeech(hint)}>
      {hint}
    </AppText>
  );
}

function LongPathHint({ inputs }: { inputs: OutlookInputs }) {
  const { recommendation } = useBandOutlook(inputs, 'long');
  return <OpenBandsHint label="Open now by long path" recommendation={recommendation} />;
}

function OutlookSummary({ inputs, onPress }: { inputs: OutlookInputs; onPress: () => void }) {
  const { recommendation, setup, predictions, currentHourUtc } = useBandOutlook(inputs, 'short');
  return (
    <>
      <Touchable
        accessibilityHint="Opens the band-by-hour chart"
        style={[layout.row, layout.spaceBetween]}
        onPress={onPress}
      >
        <OutlookHeadline recommendation={recommendation} setup={setup} />
        <Icon icon={ChevronRight} tone="muted" />
      </Touchable>
      {recommendation.status !== 'openNow' && (
        <>
          <OpenBandsHint
            label="Open now for FT8"
            recommendation={recommendBands(
              computeBandOutlooks(predictions, { ...setup, mode: 'FT8' }),
              currentHourUtc,
            )}
          />
          {inputs.coverage === 'bothPaths' && <LongPathHint inputs={inputs} />}
        </>
      )}
      <StormWarning time={inputs.time} />
      <AppText variant="caption" tone="muted">
        Monthly estimate for the short path
        {isRegionCentre(inputs.stationPosition) &&
          ` to the centre of the ${inputs.stationPosition.precision}`}
        {inputs.solarInput.source === 'solarFlux' && ', based on the last solar flux'}
      </AppText>
    </>
  );
}

export function BandOutlookCard({
  callsign,
  stationPosition,
}: {
  callsign: string;
  stationPosition: StationPosition;
}) {
  const navigation = useAppNavigation();
  const inputs = useOutlookInputs(stationPosition);
  return (
    <Card title="Band outlook" testID="band-outlook-card">
      {inputs.status === 'ready' ? (
        <OutlookSummary
          inputs={inputs}
          onPress={() => navigation.navigate('BandOutlook', { callsign, stationPosition })}
        />
      ) : (
        <OutlookUnavailable reason={inputs.status} />
      )}
    </Card>
  );
}
