import { classifyCallsign } from '@callsign-lookup/core';
import { Notice } from '../../ui/Notice';
import { FccRecords } from './FccRecords';
import { FormatCard } from './FormatCard';
import { MorseAndPhoneticsCard } from './MorseAndPhoneticsCard';
import { Verdict } from './Verdict';

/** Everything known about an upper-case base callsign. The last two cards need no network. */
export function CallsignReport({ callsign }: { callsign: string }) {
  const classification = classifyCallsign(callsign);
  return (
    <>
      <Verdict callsign={callsign} />
      {!classification.isAssignable && (
        <Notice tone="warning" title="Never assigned as a vanity call" message={classification.reason} />
      )}
      <FccRecords callsign={callsign} />
      {classification.isAssignable && <FormatCard {...classification} />}
      <MorseAndPhoneticsCard callsign={callsign} />
    </>
  );
}
