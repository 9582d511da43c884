import { createId } from '@wrenchbook/domain/values/ids.js';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { HasOverlayContext, OverlayContext } from './contexts.js';

const EXIT_ANIMATION = FadeOut.duration(120);

/** Stacks sheets and dialogs above the screens. Screen readers reach only the top one. */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);

  const showOverlay = useCallback((Component, props) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = createId();
      function onClose(result) {
        setOverlays((current) => current.filter((overlay) => overlay.id !== id));
        resolve(result);
      }
      setOverlays((current) => [...current, { id, element: <Component {...props} onClose={onClose} /> }]);
    });
  }, []);

  return (
    <OverlayContext value={showOverlay}>
      <View style={styles.content} aria-hidden={overlays.length > 0} collapsable={false}>
        <HasOverlayContext value={overlays.length > 0}>{children}</HasOverlayContext>
      </View>
      {overlays.map(({ id, element }, index) => (
        <Animated.View
          key={id}
          style={StyleSheet.absoluteFill}
          exiting={EXIT_ANIMATION}
          aria-hidden={index < overlays.length - 1}
        >
          {element}
        </Animated.View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
