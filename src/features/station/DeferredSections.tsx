import type { PathType, StationPosition } from '@callsign-lookup/core';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { AimCard } from '../aim/AimCard';
import { SunCard } from '../aim/SunCard';
import { STATION_MAP_HEIGHT, StationMap, type StationProps } from '../map/StationMap';
import { BandOutlookCard } from '../outlook/BandOutlookCard';
import { useMountStage } from './useMountStage';

const CARDS_STAGE = 1;
const MAP_STAGE = 2;

const MemoizedStationMap = memo(StationMap);
const MemoizedAimCard = memo(AimCard);

const OutlookAndSunCards = memo(function OutlookAndSunCards(station: StationProps) {
  return (
    <>
      <BandOutlookCard {...station} />
      <SunCard {...station} />
    </>
  );
});

interface DeferredSectionsProps {
  callsign: string;
  stationPosition: StationPosition | null;
  /** False while an answer is expected soon, so that drawing a provisional position does not delay it. */
  canMount: boolean;
  /** Rendered at once, between the map and the cards. */
  children: ReactNode;
}

/** The map and the cards, which mount and update only after the screen's text. */
export function DeferredSections({ callsign, stationPosition, canMount, children }: DeferredSectionsProps) {
  const stage = useMountStage(MAP_STAGE, canMount);
  const [pathType, setPathType] = useState<PathType>('short');
  const station = useDeferredValue(
    useMemo(() => stationPosition && { callsign, stationPosition }, [callsign, stationPosition]),
  );
  return (
    <>
      {station &&
        (stage >= MAP_STAGE ? (
          <MemoizedStationMap {...station} pathType={pathType} />
        ) : (
          <View style={[layout.panel, styles.mapPlaceholder]} />
        ))}
      {children}
      {station && stage >= CARDS_STAGE && (
        <>
          <MemoizedAimCard
            stationPosition={station.stationPosition}
            selectedPathType={pathType}
            onSelectPathType={setPathType}
          />
          <OutlookAndSunCards {...station} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mapPlaceholder: { height: STATION_MAP_HEIGHT } });
