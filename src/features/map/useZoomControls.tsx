import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { useAppNavigation } from '../routes';

interface ZoomHandlers {
  /** A `step` of 1 doubles the scale. */
  onZoom: (step: 1 | -1) => void;
  onReset: () => void;
}

/** Puts the zoom buttons in the screen's header, where they cover no part of the map. */
export function useZoomControls(handlers: ZoomHandlers): void {
  const navigation = useAppNavigation();
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.controls}>
          <IconButton icon={Minus} label="Zoom out" onPress={() => handlersRef.current.onZoom(-1)} />
          <IconButton icon={Plus} label="Zoom in" onPress={() => handlersRef.current.onZoom(1)} />
          <IconButton icon={Scan} label="Reset view" onPress={() => handlersRef.current.onReset()} />
        </View>
      ),
    });
  }, [navigation]);
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row' } });
