import { useEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

const MIN_VISIBLE_RESULTS_HEIGHT = 280;

/**
 * For a list whose header starts with a form. When `submission` or `isLoading` changes, the list scrolls until
 * the outcome shows under the form. A `null` submission does not scroll.
 */
export function useScrollPastForm<Item>(submission: object | null, isLoading: boolean) {
  const listRef = useRef<FlatList<Item>>(null);
  const heights = useRef({ form: 0, list: 0 });

  useEffect(() => {
    const offset = heights.current.form + MIN_VISIBLE_RESULTS_HEIGHT - heights.current.list;
    if (submission && offset > 0)
      listRef.current?.scrollToOffset({ offset: Math.min(offset, heights.current.form) });
  }, [submission, isLoading]);

  return {
    listProps: {
      ref: listRef,
      // Android takes the focus from a text field that it clips.
      removeClippedSubviews: false,
      onLayout: (event: LayoutChangeEvent) => (heights.current.list = event.nativeEvent.layout.height),
    },
    handleFormLayout: (event: LayoutChangeEvent) => (heights.current.form = event.nativeEvent.layout.height),
  };
}
