import { useEffect, useMemo } from 'react';
import { getStationRowId } from '../../store/stationKey';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { AccentProvider } from '../../ui/tone';
import { InputCorrections } from '../home/InputCorrections';
import type { ScreenProps } from '../routes';
import { VFO_LABELS } from './lookupMessages';
import { PreloadBoundary } from './PreloadBoundary';
import { StationDetail } from './StationDetail';
import { parseStationQuery } from './stationQuery';

export function getStationOptions({ route }: Pick<ScreenProps<'Station'>, 'route'>): { title: string } {
  const query = parseStationQuery(route.params.callsign, route.params.mode);
  return { title: query ? VFO_LABELS[query.mode] : 'Station' };
}

export function StationScreen({ navigation, route }: ScreenProps<'Station'>) {
  const { callsign: callsignText, mode: modeText } = route.params;
  const query = useMemo(() => parseStationQuery(callsignText, modeText), [callsignText, modeText]);

  useEffect(() => {
    if (!query) navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
    // The screens above this one read their accent from its `mode` parameter.
    else if (query.mode !== modeText) navigation.setParams({ mode: query.mode });
  }, [navigation, query, modeText]);

  if (!query)
    return (
      <ScrollContent>
        <Notice
          tone="error"
          title="Not a valid callsign"
          message="The link that you opened does not name a station."
        />
        <InputCorrections text={callsignText} onSelect={(callsign) => navigation.setParams({ callsign })} />
        <Button
          variant="primary"
          label="Type a callsign"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </ScrollContent>
    );
  return (
    // A new key discards the state and aborts the request of the previous query.
    <PreloadBoundary key={getStationRowId(query)}>
      <AccentProvider mode={query.mode}>
        <StationDetail query={query} />
      </AccentProvider>
    </PreloadBoundary>
  );
}
