import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { ICON_SIZE } from './tokens';
import { useToneColor, type Tone } from './tone';

interface IconProps {
  /** The default export of `lucide-react-native/icons/<name>`. The package's index adds 1.9 MB to a bundle. */
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'secondary',
  size = ICON_SIZE,
  isFilled = false,
}: IconProps) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} fill={isFilled ? color : 'none'} size={size} strokeWidth={1.75} />
    </View>
  );
});
