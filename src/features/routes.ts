import type { LookupMode, PathType, StationPosition } from '@callsign-lookup/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = Record<'Home' | 'Search' | 'Favorites' | 'History' | 'Settings', undefined>;

/** Route parameters can appear in a URL, so they never hold the operator's position or a value derived from it. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** A deep link can omit `mode` and supply any text in either parameter. */
  Station: { callsign: string; mode?: LookupMode };
  Map: { callsign: string; stationPosition: StationPosition; pathType: PathType };
  BandOutlook: { callsign: string; stationPosition: StationPosition };
  PropagationGuide: undefined;
  CallsignResearch: { callsign: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
