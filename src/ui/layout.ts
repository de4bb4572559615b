import { StyleSheet } from 'react-native';
import { BORDER_RADIUS, BORDER_WIDTH, colors, MAX_CONTENT_WIDTH, spacing } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** A row whose items move to the next line when large text needs the width. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spaceBetween: { justifyContent: 'space-between' },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  /** The centered column of a screen, with its side margins. */
  contentColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: BORDER_RADIUS,
  },
  bottomBorder: { borderBottomColor: colors.border, borderBottomWidth: BORDER_WIDTH },
  centeredText: { textAlign: 'center' },
});
