import type { LookupMode } from '@callsign-lookup/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { CallsignText } from './CallsignText';
import { layout } from './layout';
import { spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

type StationRowProps = Omit<TouchableProps, 'children'> & {
  callsign: string;
  mode?: LookupMode;
  name?: string | null;
  location?: string | null;
  /** A short fact at the end of the first line, such as the license class. */
  detail?: string | null;
  /** Content under the text, such as a badge. */
  children?: ReactNode;
};

/** One station in a list. Its accessible name is composed from its content, with the callsign spelled. */
export function StationRow({
  callsign,
  mode = 'US',
  name,
  location,
  detail,
  children,
  style,
  ...props
}: StationRowProps) {
  const description = [name, location].filter(Boolean).join(' · ');
  return (
    <Touchable style={[layout.bottomBorder, styles.row, style]} {...props}>
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        <CallsignText callsign={callsign} tone={mode} style={layout.shrink} />
        {Boolean(detail) && (
          <AppText variant="monoSmall" tone="muted" style={layout.shrink}>
            {detail}
          </AppText>
        )}
      </View>
      {description !== '' && (
        <AppText variant="small" tone="secondary">
          {description}
        </AppText>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', gap: 2, paddingVertical: spacing.sm } });
