import { listInputCorrections, spellCallsign } from '@callsign-lookup/core';
import { Button } from '../../ui/Button';

/** Offers the callsigns that rejected `text` may stand for, such as W1AW for WIAW. */
export function InputCorrections({ text, onSelect }: { text: string; onSelect: (callsign: string) => void }) {
  return listInputCorrections(text).map((callsign) => (
    <Button
      key={callsign}
      label={`Did you mean ${callsign}?`}
      aria-label={`Did you mean ${spellCallsign(callsign)}?`}
      onPress={() => onSelect(callsign)}
    />
  ));
}
