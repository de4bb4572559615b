import { parseCallsign } from '@callsign-lookup/core';
import { CallsignText } from '../../ui/CallsignText';
import { ScrollContent } from '../../ui/ScrollContent';
import type { ScreenProps } from '../routes';
import { CallsignReport } from './CallsignReport';

export function CallsignResearchScreen({ route }: ScreenProps<'CallsignResearch'>) {
  const callsign = parseCallsign(route.params.callsign)?.baseCallsign ?? route.params.callsign;
  return (
    <ScrollContent>
      <CallsignText role="heading" callsign={callsign} variant="display" />
      <CallsignReport callsign={callsign} />
    </ScrollContent>
  );
}
