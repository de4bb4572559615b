import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { layout } from './layout';

interface TabScreenProps {
  title: string;
  /** Frees the title row's height, for example while the keyboard is open. */
  isTitleHidden?: boolean;
  /** Controls at the end of the title row. */
  accessory?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** The frame of a tab: the safe area and the title row. The navigator draws the header of a stack screen. */
export function TabScreen({ title, isTitleHidden = false, accessory, children }: TabScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID="tab-screen"
      style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {!isTitleHidden && (
        <View style={[layout.contentColumn, layout.wrappingRow, layout.spaceBetween, styles.header]}>
          <AppText role="heading" variant="title" style={layout.shrink}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 52, alignContent: 'center' } });
