import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { colors, MAX_CONTENT_WIDTH, spacing } from './tokens';

const ACTIVATION_DISTANCE = 12;
const DELETION_DISTANCE = 110;
const SETTLE_DURATION_MS = 160;

interface SwipeToDeleteProps {
  /** A swipe deletes nothing if this value changes before it ends. */
  itemId: string;
  onDelete: () => void;
  /** The row must be disabled while `isSwiping`, or a mouse's release at the end of a swipe is also a press. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Calls `onDelete` after a swipe to the left. The caller supplies an equivalent that needs no gesture. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const swipedItemId = useRef<string>(null);
  const hasDeleted = useRef(false);

  const finishSwipe = useLatestCallback((isDeletion: boolean) => {
    hasDeleted.current = isDeletion && swipedItemId.current === itemId;
    if (hasDeleted.current) {
      onDelete();
    } else {
      translateX.setValue(0);
      setIsSwiping(false);
    }
  });
  // A row that gets another item instead of unmounting after a deletion returns to its position.
  useEffect(() => {
    if (hasDeleted.current) finishSwipe(false);
  }, [itemId, finishSwipe]);

  const gesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      swipedItemId.current = itemId;
      setIsSwiping(true);
    },
    onUpdate: ({ translationX }) => translateX.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      const isDeletion = !canceled && translationX <= -DELETION_DISTANCE;
      Animated.timing(translateX, {
        toValue: isDeletion ? -MAX_CONTENT_WIDTH : 0,
        duration: SETTLE_DURATION_MS,
        useNativeDriver: false,
      }).start(() => finishSwipe(isDeletion));
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, layout.row, styles.underlay]}>
            <AppText variant="heading" tone="onAccent">
              Delete
            </AppText>
            <Icon icon={Trash} tone="onAccent" />
          </View>
        )}
        <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  underlay: { justifyContent: 'flex-end', paddingHorizontal: spacing.md, backgroundColor: colors.error },
  content: { backgroundColor: colors.background },
});
