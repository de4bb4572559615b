import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { FieldFocusContext } from './FieldFocusContext';
import { layout } from './layout';

const IsCompactContext = createContext(false);

interface TabScreenProps {
  title: string;
  /** While a field has the focus and the keyboard leaves less height than this, the tab is compact: it has no title row. */
  minRegularHeight?: number;
  /** Controls at the end of the title row. */
  accessory?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** The frame of a tab: the safe area and the title row. The navigator draws the header of a stack screen. */
export function TabScreen({ title, minRegularHeight = 400, accessory, children }: TabScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const [isShort, setIsShort] = useState(false);
  const [focusedFieldCount, setFocusedFieldCount] = useState(0);
  const isCompact = isShort && focusedFieldCount > 0;

  const reportFocusToParent = useContext(FieldFocusContext);
  const reportFocus = useCallback(() => {
    const reportBlurToParent = reportFocusToParent?.();
    setFocusedFieldCount((count) => count + 1);
    return () => {
      reportBlurToParent?.();
      setFocusedFieldCount((count) => count - 1);
    };
  }, [reportFocusToParent]);

  return (
    <View
      testID="tab-screen"
      style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      onLayout={(event) => setIsShort(event.nativeEvent.layout.height < minRegularHeight)}
    >
      {!isCompact && (
        <View style={[layout.contentColumn, layout.wrappingRow, layout.spaceBetween, styles.header]}>
          <AppText role="heading" variant="title" style={layout.shrink}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      <FieldFocusContext value={reportFocus}>
        <IsCompactContext value={isCompact}>{children}</IsCompactContext>
      </FieldFocusContext>
    </View>
  );
}

export function HiddenWhileCompact({ children }: { children: ReactNode }) {
  return <View style={useContext(IsCompactContext) && layout.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ header: { minHeight: 52, alignContent: 'center' } });
