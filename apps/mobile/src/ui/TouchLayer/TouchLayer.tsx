import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface ITouchLayerProps {
  /** Gets the distances from the left and top edges. */
  onPoint: (x: number, y: number) => void;
  /** Follows a finger that moves sideways, as well as a tap. */
  followsDrag?: boolean;
}

/** Moving this far sideways starts a drag. Moving this far up or down first scrolls the page. */
const DRAG_THRESHOLD = 8;

/** Lies over a graph, as the last child of the view that holds it. */
export function TouchLayer({ onPoint, followsDrag = false }: ITouchLayerProps): ReactElement {
  const point = ({ x, y }: { x: number; y: number }): void => onPoint(x, y);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(point);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(point)
    .onUpdate(point);
  return (
    <GestureDetector gesture={followsDrag ? Gesture.Race(drag, tap) : tap} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
