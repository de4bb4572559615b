import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';

export function SectionHeading({ title, accessory }: { title: string; accessory?: ReactNode }) {
  return (
    <View style={[layout.wrappingRow, layout.spaceBetween]}>
      <AppText role="heading" aria-level={2} variant="label" tone="muted" style={layout.shrink}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}
