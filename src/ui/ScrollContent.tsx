import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { spacing } from './tokens';

/** Returns the props that give a `ScrollView` or `FlatList` the content column, clear of the home indicator. */
export function useScrollProps() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  return {
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    contentContainerStyle: [
      layout.contentColumn,
      styles.content,
      { paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom) },
    ],
  } as const;
}

/** The scrolling content of a screen, with a gap between its children. */
export function ScrollContent(props: Omit<ComponentProps<typeof ScrollView>, 'contentContainerStyle'>) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <ScrollView {...scrollProps} contentContainerStyle={[contentContainerStyle, layout.stack]} {...props} />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: spacing.xs } });
