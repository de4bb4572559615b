import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/ui/AppText';
import { IconButton } from '../../src/ui/IconButton';
import { layout } from '../../src/ui/layout';
import { spacing } from '../../src/ui/tokens';

/** Stands in for the system's navigation bar. The navigator's default `Header` has three times as many components. */
export function renderBrowserHeader({ navigation, route, options, back }: NativeStackHeaderProps) {
  const { title = route.name, headerTitle, headerRight } = options;
  return (
    <View style={[layout.row, styles.header]}>
      {back && <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />}
      <AppText role="heading" variant="heading" numberOfLines={1} style={layout.fill}>
        {typeof headerTitle === 'string' ? headerTitle : title}
      </AppText>
      {headerRight?.({ canGoBack: back !== undefined })}
    </View>
  );
}

const styles = StyleSheet.create({ header: { height: 64, paddingLeft: spacing.xs, gap: spacing.xs } });
