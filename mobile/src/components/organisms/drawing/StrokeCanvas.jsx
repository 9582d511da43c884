import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { buildStrokePath } from './strokes.js';

const StrokePath = memo(function StrokePath({ color, width, points }) {
  const path = buildStrokePath(points);
  return <Path path={path} color={color} style="stroke" strokeWidth={width} strokeCap="round" strokeJoin="round" />;
});

/**
 * Fills its parent, shows `strokes`, and calls `onStroke(stroke)` each time the finger lifts. `pen` is
 * `{ color, width }`. `scale` is the screen points per unit of the strokes' coordinates.
 */
export function StrokeCanvas({ label, strokes, pen, scale = 1, onStroke }) {
  // Several gesture events can arrive between two renders, so the handlers read the points from a store.
  const [draftStore] = useState(() => createStore(() => ({ points: [] })));
  const draftPoints = useStore(draftStore, (draft) => draft.points);

  function handleTouch({ x, y }) {
    draftStore.setState(({ points }) => ({ points: [...points, { x: x / scale, y: y / scale }] }));
  }

  function handleRelease() {
    const { points } = draftStore.getState();
    if (points.length > 0) onStroke({ ...pen, points });
    draftStore.setState({ points: [] });
  }

  // Without a minimum distance the gesture activates on the first move, before a scroll view around it can.
  const gesture = Gesture.Pan()
    .withTestId('stroke')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(handleRelease);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas style={styles.canvas}>
          <Group transform={[{ scale }]}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} {...stroke} />
            ))}
            {draftPoints.length > 0 && <StrokePath {...pen} points={draftPoints} />}
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
