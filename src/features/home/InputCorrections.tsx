import { listInputCorrections } from '@callsign-lookup/core';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { CallsignText } from '../../ui/CallsignText';
import { fieldStyles } from '../../ui/fieldStyles';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCorrectionAnnouncement } from '../../ui/useCorrectionAnnouncement';

/** Offers the callsigns that rejected `text` may stand for, such as W1AW for WIAW. */
export function InputCorrections({ text, onSelect }: { text: string; onSelect: (callsign: string) => void }) {
  const corrections = listInputCorrections(text);
  useCorrectionAnnouncement(corrections);
  return corrections.map((callsign) => (
    <Touchable
      key={callsign}
      style={[fieldStyles.frame, styles.correction]}
      onPress={() => onSelect(callsign)}
    >
      <AppText>Did you mean </AppText>
      <CallsignText callsign={callsign} style={styles.callsign} />
      <AppText>?</AppText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  correction: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center', padding: spacing.sm },
  callsign: { maxWidth: '100%' },
});
