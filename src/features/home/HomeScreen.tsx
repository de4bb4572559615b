import { RefreshControl } from 'react-native';
import { ScrollContent } from '../../ui/ScrollContent';
import { HiddenWhileCompact, TabScreen } from '../../ui/TabScreen';
import { colors } from '../../ui/tokens';
import { AdSlot } from '../ads/AdSlot';
import { RecentLookups } from '../history/RecentLookups';
import { PropagationStrip } from '../propagation/PropagationStrip';
import { usePropagationRefresh } from '../propagation/usePropagationRefresh';
import { LookupPanel } from './LookupPanel';

/** When the keyboard leaves less height than this, the title and the ad give their space to the suggestions. */
const MIN_REGULAR_HEIGHT = 520;

function HomeContent() {
  const { refreshSolarData, isRefreshing } = usePropagationRefresh();
  return (
    <ScrollContent
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshSolarData}
          tintColor={colors.textSecondary}
          colors={[colors.text]}
          progressBackgroundColor={colors.raised}
        />
      }
    >
      <LookupPanel />
      <PropagationStrip />
      <RecentLookups />
    </ScrollContent>
  );
}

export function HomeScreen() {
  return (
    <TabScreen title="Callsign Lookup" minRegularHeight={MIN_REGULAR_HEIGHT}>
      <HomeContent />
      <HiddenWhileCompact>
        <AdSlot />
      </HiddenWhileCompact>
    </TabScreen>
  );
}
