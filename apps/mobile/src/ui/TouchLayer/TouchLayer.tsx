import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface ITouchLayerProps {
  /** Gets the distance from the left edge. */
  onPoint: (x: number) => void;
  /** Follows a finger that moves sideways, as well as a tap. */
  followsDrag?: boolean;
}

/** A finger that goes this far sideways drags; one that first goes this far up or down scrolls. */
const SLOP = 8;

/** Lies over a graph, as the last child of the view that holds it. */
export function TouchLayer({ onPoint, followsDrag = false }: ITouchLayerProps): ReactElement {
  const point = ({ x }: { x: number }): void => onPoint(x);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(point);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(point)
    .onUpdate(point);
  return (
    <GestureDetector gesture={followsDrag ? Gesture.Race(drag, tap) : tap} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
