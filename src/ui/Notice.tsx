import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = { secondary: Info, positive: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: LucideIcon;
  action?: LabeledAction;
  children?: ReactNode;
}

/** A status or error panel. Screen readers announce it when it appears. */
export function Notice({ title, message, tone = 'secondary', icon, action, children }: NoticeProps) {
  useAnnouncement(message === undefined ? title : `${title}. ${message}`);
  return (
    <Card>
      <View style={[layout.row, styles.row]}>
        <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} size={22} />
        <View style={layout.fill}>
          <AppText variant="heading">{title}</AppText>
          {message !== undefined && (
            <AppText variant="small" tone="secondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
