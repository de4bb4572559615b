import { StyleSheet } from 'react-native';
import { BORDER_RADIUS, BORDER_WIDTH, colors, spacing } from './tokens';

export const fieldStyles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.controlBorder,
    borderWidth: BORDER_WIDTH,
    borderRadius: BORDER_RADIUS,
  },
  content: { flex: 1, minWidth: 0, paddingHorizontal: spacing.md, paddingVertical: 11 },
});
