import { spellCallsign } from '@callsign-lookup/core';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { useDeviceOrigin, type Origin } from './useOrigin';

function GridPhrase({ phrase, grid }: { phrase: string; grid: string }) {
  return (
    <AppText
      variant="small"
      tone="secondary"
      aria-label={`${phrase} ${spellCallsign(grid)}`}
      style={layout.shrink}
    >
      {phrase} <AppText variant="mono">{grid}</AppText>
    </AppText>
  );
}

/** Names the origin in use, and the device's own grid square, which a portable operator sends on the air. */
export function OriginSummary({ origin }: { origin: Origin }) {
  const deviceOrigin = useDeviceOrigin();
  return (
    <View style={[layout.wrappingRow, layout.spaceBetween]}>
      {origin.source === 'myGrid' ? (
        <GridPhrase phrase="From the center of your grid" grid={origin.grid} />
      ) : (
        <AppText variant="small" tone="secondary" style={layout.shrink}>
          From this phone
        </AppText>
      )}
      {deviceOrigin && (
        <GridPhrase
          phrase={deviceOrigin.grid.length < 6 ? 'You are in or near' : 'You are in'}
          grid={deviceOrigin.grid}
        />
      )}
    </View>
  );
}
