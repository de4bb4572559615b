import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { FavoritesScreen } from '../features/favorites/FavoritesScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import type { ScreenProps, TabParams } from '../features/routes';
import { SearchScreen } from '../features/search/SearchScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { Icon } from '../ui/Icon';
import { accentColors, colors, fontFamilies } from '../ui/tokens';
import { FieldFocusContext } from '../ui/FieldFocusContext';
import { renderTabButton } from './renderTabButton';
import { useBackgroundPreload } from './useBackgroundPreload';

const Tabs = createBottomTabNavigator<TabParams>();

const styles = StyleSheet.create({
  tabBar: { backgroundColor: colors.panel },
  label: { fontFamily: fontFamilies.system, fontSize: 11 },
  selectionMark: { position: 'absolute', top: -6, width: 36, height: 2, backgroundColor: accentColors.US },
});

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarButton: renderTabButton,
  tabBarHideOnKeyboard: true,
  tabBarInactiveTintColor: colors.textMuted,
  tabBarLabelPosition: 'below-icon',
  // Five enlarged labels do not fit a phone's width. The system tab bar of iOS does not scale them either.
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: styles.label,
  tabBarStyle: styles.tabBar,
};

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <>
        {focused && <View style={styles.selectionMark} />}
        <Icon icon={icon} tone={focused ? 'accent' : 'muted'} size={22} />
      </>
    ),
  };
}

const HOME_OPTIONS = createTabOptions(RadioTower);

const HIDDEN_TABS = [
  { name: 'Search', component: SearchScreen, options: createTabOptions(Search) },
  { name: 'Favorites', component: FavoritesScreen, options: createTabOptions(Star) },
  { name: 'History', component: HistoryScreen, options: createTabOptions(Clock) },
  { name: 'Settings', component: SettingsScreen, options: createTabOptions(SlidersHorizontal) },
] as const;

const HIDDEN_TAB_NAMES = HIDDEN_TABS.map(({ name }) => name);

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>) {
  const { preloadedTabCount, pausePreload } = useBackgroundPreload(HIDDEN_TAB_NAMES, () =>
    navigation.isFocused(),
  );
  return (
    <FieldFocusContext value={pausePreload}>
      <Tabs.Navigator screenOptions={SCREEN_OPTIONS}>
        <Tabs.Screen name="Home" component={HomeScreen} options={HOME_OPTIONS} />
        {HIDDEN_TABS.map(({ name, component, options }, index) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ ...options, lazy: index >= preloadedTabCount }}
          />
        ))}
      </Tabs.Navigator>
    </FieldFocusContext>
  );
}
