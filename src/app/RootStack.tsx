import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapScreen } from '../features/map/MapScreen';
import { BandOutlookScreen } from '../features/outlook/BandOutlookScreen';
import { useCountryTableRefresh } from '../features/prefix/useCountryTableRefresh';
import { PropagationGuideScreen } from '../features/propagation/PropagationGuideScreen';
import { usePropagationAutoRefresh } from '../features/propagation/usePropagationRefresh';
import type { StackParams } from '../features/routes';
import { StationPreloadProvider } from '../features/station/StationPreloadProvider';
import { getStationOptions, StationScreen } from '../features/station/StationScreen';
import { CallsignResearchScreen } from '../features/vanity/CallsignResearchScreen';
import { usePlatform } from '../platform/PlatformContext';
import { fontFamilies } from '../ui/tokens';
import { StationAccent } from './StationAccent';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleStyle: { fontFamily: fontFamilies.system },
  headerBackTitle: 'Back',
  headerBackButtonDisplayMode: 'minimal',
};

export function RootStack() {
  useCountryTableRefresh();
  usePropagationAutoRefresh();
  const { renderHeader } = usePlatform();
  const { left, right } = useSafeAreaInsets();
  return (
    <Stack.Navigator
      layout={(props) => <StationPreloadProvider {...props} />}
      screenOptions={{
        ...SCREEN_OPTIONS,
        header: renderHeader,
        contentStyle: { paddingLeft: left, paddingRight: right },
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, contentStyle: null }}
      />
      <Stack.Screen name="Station" component={StationScreen} options={getStationOptions} />
      <Stack.Group screenLayout={({ children }) => <StationAccent>{children}</StationAccent>}>
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="BandOutlook" component={BandOutlookScreen} options={{ title: 'Band outlook' }} />
      </Stack.Group>
      <Stack.Screen
        name="PropagationGuide"
        component={PropagationGuideScreen}
        options={{ title: 'Propagation' }}
      />
      <Stack.Screen
        name="CallsignResearch"
        component={CallsignResearchScreen}
        options={{ title: 'Research' }}
      />
    </Stack.Navigator>
  );
}
