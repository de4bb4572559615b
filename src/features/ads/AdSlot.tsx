import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { BORDER_WIDTH, colors } from '../../ui/tokens';
import { useAds } from './AdsProvider';

export function AdSlot() {
  const { Banner } = useAds();
  const consent = useSetting('adConsent');
  if (!Banner) return null;
  return (
    <View testID="ad-slot" role="group" aria-label="Advertisement" style={styles.slot}>
      {/* The key discards an ad that was requested under another consent state. */}
      <Banner key={consent} consent={consent} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', borderTopColor: colors.border, borderTopWidth: BORDER_WIDTH },
});
