import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { BORDER_RADIUS, spacing } from '../../ui/tokens';
import { useToneColor } from '../../ui/tone';

const ClearButton = memo(function ClearButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={X} label="Clear" tone="secondary" onPress={onPress} />;
});

const SubmitButton = memo(function SubmitButton({ onPress }: { onPress: () => void }) {
  const style = [styles.submitButton, { backgroundColor: useToneColor('accent') }];
  return <IconButton icon={ArrowRight} label="Look up" tone="onAccent" style={style} onPress={onPress} />;
});

interface FieldButtonsProps {
  hasText: boolean;
  onClear: () => void;
  onSubmit: () => void;
}

/** With stable callbacks, a keystroke neither mounts nor renders either button. */
export function FieldButtons({ hasText, onClear, onSubmit }: FieldButtonsProps) {
  return (
    <>
      <View style={!hasText && layout.hidden}>
        <ClearButton onPress={onClear} />
      </View>
      <SubmitButton onPress={onSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: spacing.sm, borderRadius: BORDER_RADIUS },
});
