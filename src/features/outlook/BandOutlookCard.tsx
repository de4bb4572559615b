import { isRegionCentre } from '@callsign-lookup/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { getEstimateName } from '../map/describeMap';
import type { StationProps } from '../map/StationMap';
import { useAppNavigation } from '../routes';
import { Ft8Hint, LongPathHint } from './OpeningHints';
import { OutlookHeadline } from './OutlookHeadline';
import { OutlookUnavailable } from './OutlookUnavailable';
import { StormWarning } from './OutlookWarning';
import { useBandOutlook, useOutlookInputs, type OutlookInputs } from './useBandOutlook';

function OutlookSummary({ inputs, onPress }: { inputs: OutlookInputs; onPress: () => void }) {
  const outlook = useBandOutlook(inputs, 'short');
  const { recommendation, setup } = outlook;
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
      <Ft8Hint outlook={outlook} />
      {recommendation.status !== 'openNow' && inputs.coverage === 'bothPaths' && (
        <LongPathHint inputs={inputs} />
      )}
      <StormWarning time={inputs.time} />
      <AppText variant="caption" tone="muted">
        Monthly estimate for the short path
        {isRegionCentre(inputs.stationPosition) &&
          ` to the center of the ${getEstimateName(inputs.stationPosition)!}`}
        {inputs.solarInput.source === 'solarFlux' && ', based on the last solar flux'}
      </AppText>
    </>
  );
}

export function BandOutlookCard({ callsign, stationPosition }: StationProps) {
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
