import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * The width of the view that gets `onLayout`. A good `estimate` lets a chart draw in its first
 * frame. A hidden screen measures 0, which is ignored.
 */
export function useMeasuredWidth(estimate = 0): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [measured, setMeasured] = useState<number | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setMeasured(Math.round(layout.width));
  }, []);
  return { width: measured ?? estimate, onLayout };
}
