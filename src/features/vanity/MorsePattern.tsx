import { MORSE_CODES } from '@callsign-lookup/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { useToneColor } from '../../ui/tone';

const DIT_WIDTH = 4;

/** Draws each character's dits and dahs above the character. */
export function MorsePattern({ callsign }: { callsign: string }) {
  const backgroundColor = useToneColor('accent');
  const characters = Array.from(callsign, (character) => ({
    character,
    elements: Array.from(MORSE_CODES[character]!, (symbol) => (symbol === '.' ? 'dit' : 'dah')),
  }));
  const description = characters.map(({ elements }) => elements.join(' ')).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Morse code: ${description}`}
      style={[layout.wrappingRow, styles.pattern]}
    >
      {characters.map(({ character, elements }, characterIndex) => (
        <View key={characterIndex} style={styles.character}>
          <View style={styles.elements}>
            {elements.map((element, elementIndex) => (
              <View key={elementIndex} style={[styles.element, styles[element], { backgroundColor }]} />
            ))}
          </View>
          <AppText variant="mono" tone="secondary">
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { columnGap: 3 * DIT_WIDTH },
  character: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  elements: { flexDirection: 'row', gap: 3 },
  element: { height: DIT_WIDTH, borderRadius: DIT_WIDTH / 2 },
  dit: { width: DIT_WIDTH },
  dah: { width: 3 * DIT_WIDTH },
});
