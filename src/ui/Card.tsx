import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from './layout';
import { SectionHeading } from './SectionHeading';
import { spacing } from './tokens';

type CardProps = ViewProps & { title?: string; accessory?: ReactNode };

export function Card({ title, accessory, style, children, ...props }: CardProps) {
  return (
    <View style={[layout.panel, styles.card, style]} {...props}>
      {title !== undefined && <SectionHeading title={title} accessory={accessory} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, gap: spacing.sm } });
