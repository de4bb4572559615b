import {
  isEstimatedPosition,
  spellCallsign,
  type ParsedCallsign,
  type StationPosition,
  type StationRecord,
} from '@callsign-lookup/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { joinDetails, NO_BREAK_SPACE } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { GridField } from '../location/GridField';
import { useCountryTable } from '../prefix/useCountryTable';
import { describeLocation, describePositionSource } from './describeLocation';
import type { StationPrefix } from './resolveStationPrefix';

/** At a large text size, a button of this length wraps under the location instead of narrowing it. */
const GRID_LABEL_LENGTH = 6;

interface StationLocationProps {
  query: ParsedCallsign;
  record: StationRecord | null;
  prefix: StationPrefix;
  stationPosition: StationPosition | null;
  typedGrid: string | null;
  onTypedGridChange: (grid: string | null) => void;
}

/** Where the station is, how well that is known, and the field for the grid that it sent on the air. */
export const StationLocation = memo(function StationLocation({
  query,
  record,
  prefix,
  stationPosition,
  typedGrid,
  onTypedGridChange,
}: StationLocationProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { flag, title, details, isHome } = describeLocation(query, record, prefix.info, useCountryTable());
  const grid = stationPosition?.grid;
  const isPrecise = stationPosition !== null && !isEstimatedPosition(stationPosition);
  return (
    <>
      <View testID="station-location" style={layout.wrappingRow}>
        <View accessible style={styles.description}>
          <AppText variant="heading">
            {flag !== '' && <AppText aria-hidden>{flag} </AppText>}
            {isHome && typedGrid !== null ? `Home: ${title}` : title}
          </AppText>
          {details.length > 0 && (
            <AppText variant="small" tone="secondary">
              {joinDetails(details)}
            </AppText>
          )}
          <AppText variant="caption" tone={isPrecise ? 'muted' : 'warning'}>
            {describePositionSource(stationPosition, prefix.source, typedGrid !== null)}
          </AppText>
        </View>
        <Touchable
          accessibilityHint="Type the grid that this station sent"
          aria-expanded={isEditing}
          style={[layout.panel, layout.row, styles.gridButton]}
          onPress={() => setIsEditing(!isEditing)}
        >
          <AppText
            variant="callsign"
            tone={grid ? 'primary' : 'secondary'}
            aria-label={`Grid ${grid ? spellCallsign(grid) : 'unknown'}, edit`}
          >
            {(grid ?? 'Grid').padEnd(GRID_LABEL_LENGTH, NO_BREAK_SPACE)}
          </AppText>
          <Icon icon={Pencil} size={14} />
        </Touchable>
      </View>
      {isEditing && (
        <GridField
          autoFocus
          label="Their grid"
          hint="The grid that this station sent replaces its position until you leave this screen."
          grid={typedGrid}
          onChange={(nextGrid) => {
            onTypedGridChange(nextGrid);
            setIsEditing(false);
          }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  description: { flexBasis: '59%', flexGrow: 1, flexShrink: 1 },
  gridButton: { paddingHorizontal: spacing.sm, borderColor: colors.controlBorder },
});
