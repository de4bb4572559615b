import { StyleSheet, Text, View } from 'react-native';
import type { AdBannerProps, AdNetworkStatus, AdProvider } from '../../src/platform/AdProvider';

function PlaceholderBanner({ consent }: AdBannerProps) {
  return (
    <View testID="ad-banner" style={styles.banner}>
      <Text
        style={styles.label}
      >{`Sample ad (${consent === 'granted' ? 'personalized' : 'non-personalized'})`}</Text>
    </View>
  );
}

/** By default the fake behaves as the network does in a region that requires no consent form. */
export function createFakeAdProvider(statusOverrides: Partial<AdNetworkStatus> = {}): AdProvider {
  const getStatus = () =>
    Promise.resolve({ canRequestAds: true, hasConsentForm: false, formConsent: null, ...statusOverrides });
  return { initialize: getStatus, requestConsentChange: getStatus, Banner: PlaceholderBanner };
}

const styles = StyleSheet.create({
  banner: {
    width: 320,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#1c1f22',
  },
  label: { color: '#a9b0b7', fontSize: 13, textAlign: 'center' },
});
