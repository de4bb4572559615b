import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { spacing } from '../../ui/tokens';

const EXAMPLES = [
  {
    input: 'K1ABC',
    spokenInput: 'K 1 A B C',
    explanation: 'One call: who holds it, who held it, its dates and who has applied for it.',
  },
  {
    input: 'W?ABC',
    spokenInput: 'W question mark A B C',
    explanation: 'Every call that fits. Use ? for one character, * for several.',
  },
  {
    input: '1×2 in area 4',
    spokenInput: '1 by 2 in area 4',
    explanation: 'Every call of one format in a call area.',
  },
];

export function VanityGuide() {
  return (
    <Card title="What you can type" style={styles.card}>
      {EXAMPLES.map(({ input, spokenInput, explanation }) => (
        <View key={input} accessible>
          <AppText variant="mono" tone="accent" aria-label={spokenInput}>
            {input}
          </AppText>
          <AppText variant="small" tone="secondary">
            {explanation}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
