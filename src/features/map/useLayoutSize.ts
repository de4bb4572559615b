import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './mapLayers';

/** Returns a view's last non-empty size, `null` before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }
  return [size, handleLayout];
}
