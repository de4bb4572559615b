import {
  classifyCallsign,
  computeGracePeriodEnd,
  computeTermPhase,
  formatCalendarDate,
  formatQuantity,
  type CalendarDate,
  type VanityCallsign,
} from '@callsign-lookup/core';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { StationRow } from '../../ui/StationRow';
import { useAppNavigation } from '../routes';
import { NOT_IN_RECORDS } from './vanityMessages';

const STATE_TONES = { assigned: 'muted', waiting: 'warning', notInRecords: 'primary' } as const;

function describeState({ state, expiryDate, reassignmentDate }: VanityCallsign, today: CalendarDate): string {
  if (state === 'notInRecords') return NOT_IN_RECORDS;
  if (state === 'waiting' && reassignmentDate !== null)
    return `Waiting period until ${formatCalendarDate(reassignmentDate)} (estimate)`;
  if (expiryDate === null) return 'Assigned';
  switch (computeTermPhase(expiryDate, today)) {
    case 'gracePeriod':
      return `Assigned, grace period until ${formatCalendarDate(computeGracePeriodEnd(expiryDate))}`;
    case 'lapsed':
      return 'Assigned, still listed after its grace period';
    default:
      return `Assigned, expires ${formatCalendarDate(expiryDate)}`;
  }
}

interface PatternRowProps {
  result: VanityCallsign;
  today: CalendarDate;
}

export const PatternRow = memo(function PatternRow({ result, today }: PatternRowProps) {
  const navigation = useAppNavigation();
  const { callsign, state, morseWeight, pendingApplicationCount } = result;
  const classification = classifyCallsign(callsign);
  return (
    <StationRow
      callsign={callsign}
      detail={`Morse weight ${morseWeight}`}
      onPress={() => navigation.navigate('CallsignResearch', { callsign })}
    >
      <View style={layout.wrappingRow}>
        <AppText variant="small" tone={STATE_TONES[state]} style={layout.shrink}>
          {describeState(result, today)}
        </AppText>
        {pendingApplicationCount > 0 && (
          <Badge label={formatQuantity(pendingApplicationCount, 'pending application')} tone="warning" />
        )}
        {classification.isAssignable && classification.requiredAddress !== null && (
          <Badge label={`Needs an address in ${classification.requiredAddress}`} />
        )}
      </View>
    </StationRow>
  );
});
