import { computeMorseWeight, countPhoneticSyllables, formatPhonetics } from '@callsign-lookup/core';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { layout } from '../../ui/layout';
import { MorsePattern } from './MorsePattern';

export function MorseAndPhoneticsCard({ callsign }: { callsign: string }) {
  return (
    <Card title="How it sends and sounds">
      <MorsePattern callsign={callsign} />
      <DetailRow label="Morse weight" value={computeMorseWeight(callsign)} isMonospace />
      <AppText variant="caption" tone="muted">
        The time to send it, in dits, with the gap after each character. Lower is faster.
      </AppText>
      <View style={layout.bottomBorder} />
      <AppText>{formatPhonetics(callsign)}</AppText>
      <DetailRow label="Syllables" value={countPhoneticSyllables(callsign)} isMonospace />
    </Card>
  );
}
