import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Deferred } from '../Deferred';

interface ITouchLayerProps {
  /** Gets the distances from the left and top edges of a tap, or of the end of a drag. */
  onPoint: (x: number, y: number) => void;
  /** Follows a finger that moves sideways. Without it there are only taps. */
  onDrag?: (x: number) => void;
}

/** Moving this far sideways starts a drag. Moving this far up or down first scrolls the page. */
const DRAG_THRESHOLD = 8;

function TouchLayerGestures({ onPoint, onDrag }: ITouchLayerProps): ReactElement {
  const point = ({ x, y }: { x: number; y: number }): void => onPoint(x, y);
  const follow = ({ x }: { x: number }): void => onDrag?.(x);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(point);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(point);
  return (
    <GestureDetector gesture={onDrag ? Gesture.Race(drag, tap) : tap} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Lies over a graph, as the last child of the view that holds it. The graph is drawn first. */
export function TouchLayer(props: ITouchLayerProps): ReactElement {
  return (
    <Deferred>
      <TouchLayerGestures {...props} />
    </Deferred>
  );
}
