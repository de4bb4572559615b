import { memo, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { layout } from '../../ui/layout';
import { ScrollContent } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';
import { colors } from '../../ui/tokens';
import { AdSlot } from '../ads/AdSlot';
import { RecentLookups } from '../history/RecentLookups';
import { PropagationStrip } from '../propagation/PropagationStrip';
import { usePropagationRefresh } from '../propagation/usePropagationRefresh';
import { LookupPanel } from './LookupPanel';

/** When the keyboard leaves less height than this, the title and the ad give their space to the suggestions. */
const MIN_REGULAR_HEIGHT = 520;

const HomeContent = memo(function HomeContent({
  onFocusChange,
}: {
  onFocusChange: (isFocused: boolean) => void;
}) {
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
      <LookupPanel onFocusChange={onFocusChange} />
      <PropagationStrip />
      <RecentLookups />
    </ScrollContent>
  );
});

export function HomeScreen() {
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const [isShort, setIsShort] = useState(false);
  const isCompact = isFieldFocused && isShort;
  return (
    <View
      testID="home"
      style={layout.fill}
      onLayout={(event) => setIsShort(event.nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
    >
      <TabScreen title="Callsign Lookup" isTitleHidden={isCompact}>
        <HomeContent onFocusChange={setIsFieldFocused} />
        <View style={isCompact && layout.hidden}>
          <AdSlot />
        </View>
      </TabScreen>
    </View>
  );
}
