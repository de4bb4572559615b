import type { PathType } from '@callsign-lookup/core';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { CallsignText } from '../../ui/CallsignText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { layout } from '../../ui/layout';
import { ScrollContent } from '../../ui/ScrollContent';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { LocationPrompt } from '../location/LocationPrompt';
import { PathTypeControl } from '../map/PathTypeControl';
import type { ScreenProps } from '../routes';
import { BandChart } from './BandChart';
import { Ft8Hint } from './OpeningHints';
import { AssumptionsCard, OpeningHoursCard } from './OutlookDetails';
import { OutlookHeadline } from './OutlookHeadline';
import { expandForSpeech, formatRecommendation } from './outlookText';
import { OutlookUnavailable } from './OutlookUnavailable';
import { OutlookWarning, StormWarning } from './OutlookWarning';
import { SetupControls } from './SetupControls';
import { useBandOutlook, useOutlookInputs, type OutlookInputs } from './useBandOutlook';

function OutlookContent({ inputs }: { inputs: OutlookInputs }) {
  const [pathType, setPathType] = useState<PathType>('short');
  const outlook = useBandOutlook(inputs, pathType);
  const { setup, currentHourUtc, predictions, outlooks, recommendation } = outlook;
  useAnnouncement(expandForSpeech(formatRecommendation(recommendation)));
  return (
    <>
      <PathTypeControl value={pathType} onChange={setPathType} />
      <Card>
        <OutlookHeadline recommendation={recommendation} setup={setup} />
        <Ft8Hint outlook={outlook} />
        <StormWarning time={inputs.time} />
        {pathType === 'long' && inputs.coverage === 'shortPathOnly' && (
          <OutlookWarning message="This long path is longer than the model covers. Treat it as a rough guess." />
        )}
        <BandChart outlooks={outlooks} predictions={predictions} currentHourUtc={currentHourUtc} />
        <DetailRow
          isMonospace
          label="MUF now"
          value={`${Math.round(predictions[currentHourUtc]!.mufMhz)} MHz`}
        />
      </Card>
      <SetupControls setup={setup} />
      <OpeningHoursCard outlooks={outlooks} />
      <AssumptionsCard inputs={inputs} />
    </>
  );
}

export function BandOutlookScreen({ route }: ScreenProps<'BandOutlook'>) {
  const { callsign, stationPosition } = route.params;
  const inputs = useOutlookInputs(stationPosition);
  return (
    <ScrollContent>
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        <CallsignText callsign={callsign} style={layout.shrink} />
        <AppText variant="small" tone="muted">
          Monthly estimate
        </AppText>
      </View>
      {inputs.status === 'ready' ? (
        <OutlookContent inputs={inputs} />
      ) : (
        <Card>
          <OutlookUnavailable reason={inputs.status} />
        </Card>
      )}
      {inputs.status === 'noOrigin' && <LocationPrompt />}
    </ScrollContent>
  );
}
