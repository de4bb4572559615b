import { isStormReported } from '@callsign-lookup/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useDocument } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { formatSnapshotTime } from '../propagation/snapshotText';
import { SNAPSHOT_DOCUMENT } from '../propagation/solarDocuments';

export function OutlookWarning({ message }: { message: string }) {
  return (
    <View style={[layout.row, styles.row]}>
      <Icon icon={TriangleAlert} tone="warning" />
      <AppText variant="small" tone="warning" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

export function StormWarning({ time }: { time: Date }) {
  const snapshot = useDocument(SNAPSHOT_DOCUMENT);
  if (!snapshot || !isStormReported(snapshot, time.getTime())) return null;
  const reading = `K was ${snapshot.kIndex!} at ${formatSnapshotTime(snapshot, time.getTime())}`;
  return <OutlookWarning message={`Geomagnetic storm: ${reading}. Expect worse than this estimate.`} />;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
