import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';

interface ZoomControlsProps {
  /** A `step` of 1 doubles the scale. */
  onZoom: (step: 1 | -1) => void;
  onReset: () => void;
}

export function ZoomControls({ onZoom, onReset }: ZoomControlsProps) {
  return (
    <View style={[layout.panel, styles.controls]}>
      <IconButton icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
      <IconButton icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
      <IconButton icon={Scan} label="Reset view" onPress={onReset} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
