import type { StationRecord } from '@callsign-lookup/core';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { useDeviceStore, useFavorite } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { AccentProvider } from '../../ui/tone';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatShareText } from './shareText';
import { getDisplayedCallsign } from './stationCallsign';
import type { StationQuery } from './stationQuery';

interface StationActionsProps {
  query: StationQuery;
  record: StationRecord;
}

function FavoriteButton({ query, record }: StationActionsProps) {
  const { haptics } = usePlatform();
  const { favorites } = useDeviceStore();
  // A favorite whose holder has changed callsign is still stored under the former one.
  const callsign = useFavorite(query.mode, query.callsign)?.callsign ?? getDisplayedCallsign(query, record);
  const isFavorite = useFavorite(query.mode, callsign) !== undefined;
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);
  return (
    <IconButton
      icon={Star}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      tone={isFavorite ? 'accent' : 'primary'}
      isFilled={isFavorite}
      onPress={() => {
        haptics.triggerImpact();
        favorites.toggle(query.mode, callsign, record);
        setAnnouncement(isFavorite ? 'Removed from favorites' : 'Added to favorites');
      }}
    />
  );
}

function ShareButton({ query, record }: StationActionsProps) {
  const { share } = usePlatform();
  const sharing = useMutation({ mutationFn: (text: string) => share.shareText(text) });
  return (
    <>
      <IconButton icon={Share} label="Share" onPress={() => sharing.mutate(formatShareText(query, record))} />
      {sharing.isError && (
        <Dialog title="Could not share" onClose={sharing.reset}>
          <AppText tone="secondary">Try again, or copy the text from here.</AppText>
          <AppText selectable>{sharing.variables}</AppText>
        </Dialog>
      )}
    </>
  );
}

export function StationActions(props: StationActionsProps) {
  return (
    <AccentProvider mode={props.query.mode}>
      <View style={styles.actions}>
        <FavoriteButton {...props} />
        <ShareButton {...props} />
      </View>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
