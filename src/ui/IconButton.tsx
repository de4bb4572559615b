import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { Tone } from './tone';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  isFilled?: boolean;
};

export function IconButton({ icon, label, tone = 'primary', isFilled, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} tone={tone} size={22} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
