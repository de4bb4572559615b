import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { colors, spacing } from './tokens';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel with scrolling content. It is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[layout.panel, styles.panel]} onAccessibilityEscape={onClose}>
          <View style={[layout.row, layout.bottomBorder, styles.header]}>
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  panel: { flexShrink: 1, width: '100%', maxWidth: 440, borderColor: colors.controlBorder },
  header: { padding: spacing.xs, paddingLeft: spacing.lg },
  content: { padding: spacing.lg, gap: spacing.md },
});
