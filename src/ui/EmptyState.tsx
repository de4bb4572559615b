import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import type { LabeledAction } from './Notice';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Icon icon={icon} tone="muted" size={40} />
      <AppText variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="small" tone="secondary" style={layout.centeredText}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
});
