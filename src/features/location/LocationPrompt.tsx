import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { spacing } from '../../ui/tokens';
import { useDeviceLocation, useDeviceLocationStore } from './DeviceLocationContext';
import { MyGridSetting } from './MyGridSetting';

export const LOCATING_MESSAGE = 'Finding your position…';

/** Explains why there is no origin, and offers both ways to supply one. */
export function LocationPrompt() {
  const { location } = usePlatform();
  const store = useDeviceLocationStore();
  const { status } = useDeviceLocation();
  const [isGridFieldVisible, setIsGridFieldVisible] = useState(false);
  const settingsLaunch = useMutation({ mutationFn: () => location.openSystemSettings() });

  if (status === 'locating' && !isGridFieldVisible) return <LoadingIndicator label={LOCATING_MESSAGE} />;
  return (
    <View style={styles.prompt}>
      <AppText variant="heading">Enable location to see distance</AppText>
      {status === 'unavailable' && (
        <AppText variant="small" tone="secondary">
          This phone has no position. Check that its location services are on.
        </AppText>
      )}
      {settingsLaunch.isError && (
        <AppText variant="small" tone="error">
          Settings did not open. Allow location for this app in your phone's settings.
        </AppText>
      )}
      <View style={layout.wrappingRow}>
        {status === 'denied' ? (
          <Button label="Open settings" style={styles.button} onPress={() => settingsLaunch.mutate()} />
        ) : (
          <Button
            label={status === 'undetermined' ? 'Allow location' : 'Locate me'}
            isBusy={status === 'locating'}
            style={styles.button}
            onPress={() => void store.refreshLocation({ canPrompt: true })}
          />
        )}
        {!isGridFieldVisible && (
          <Button label="Type my grid" style={styles.button} onPress={() => setIsGridFieldVisible(true)} />
        )}
      </View>
      {isGridFieldVisible && <MyGridSetting autoFocus />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
