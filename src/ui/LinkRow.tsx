import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

type LinkRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
};

/** A row that opens another screen or a dialog. */
export function LinkRow({ title, subtitle, icon, style, ...props }: LinkRowProps) {
  return (
    <Touchable style={[layout.row, style]} {...props}>
      {icon && <Icon icon={icon} />}
      <View style={layout.fill}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}
