import { spellCallsign } from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { colors } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function UndoBar({ callsign, onUndo }: { callsign: string; onUndo: () => void }) {
  const spokenMessage = `Deleted ${spellCallsign(callsign)}`;
  useAnnouncement(spokenMessage);
  return (
    <View style={styles.bar}>
      <View style={[layout.contentColumn, layout.row]}>
        <AppText aria-label={spokenMessage} style={layout.fill}>
          Deleted {callsign}
        </AppText>
        <Button variant="plain" label="Undo" onPress={onUndo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { backgroundColor: colors.raised } });
