import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import type { SessionWithEpochs } from '@/storage/nightReader';
import { AXIS_FONT, CORNER, usePalette } from '@/theme';
import { TouchLayer } from '@/ui/TouchLayer';

import { BASELINE } from '../../../../lib/chart';
import { barPath, verticalPath } from '../../../../lib/svgPaths';
import { dragTrim, type Trim } from '../../../../lib/trim';
import { useReportWords } from '../../../../lib/useReportWords';
import { FRAME_HEIGHT, HANDLE, HEIGHT, INSET } from '../CorrectionGraph.const';
import { styles, TOUCH_MARGIN } from '../CorrectionGraph.styles';

const MIDDLE = FRAME_HEIGHT / 2;

interface ICorrectionGraphFrameProps {
  session: SessionWithEpochs;
  trim: Trim;
  width: number;
  onChange: (trim: Trim) => void;
}

function handleAt(x: number): string {
  const bar = { x: x - INSET, width: HANDLE.width };
  return barPath(bar, MIDDLE - HANDLE.height / 2, HANDLE.height, INSET);
}

function gripAt(x: number): string {
  return verticalPath(x, MIDDLE - HANDLE.grip, MIDDLE + HANDLE.grip);
}

/** The part kept, with its handles. It holds a drag until the finger lifts, so the form stays still. */
export function CorrectionGraphFrame(props: ICorrectionGraphFrameProps): ReactElement {
  const { session, trim, width, onChange } = props;
  const palette = usePalette();
  const words = useReportWords();
  const [dragged, setDragged] = useState<Trim | null>(null);
  // The gestures read this copy, so that they need not be set up again at each move.
  const latest = useRef<Trim | null>(null);
  const { recording } = session;
  const { from, to } = dragged ?? trim;
  const plot = width - 2 * INSET;
  const left = (from / recording.stages.length) * plot;
  const right = (to / recording.stages.length) * plot;
  const cutOff = [
    { x: 0, width: left },
    { x: right, width: plot - right },
  ];

  function drag(x: number): Trim {
    const before = latest.current ?? trim;
    const next = dragTrim(recording, before, (x - TOUCH_MARGIN - INSET) / plot);
    if (next.from !== before.from || next.to !== before.to) setDragged(next);
    return (latest.current = next);
  }

  function drop(x: number): void {
    onChange(drag(x));
    latest.current = null;
    setDragged(null);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={HEIGHT} style={styles.frame}>
        <G transform={`translate(${INSET} 0)`}>
          <Path
            d={cutOff.map((bar) => barPath(bar, 0, FRAME_HEIGHT)).join('')}
            fill={palette.card}
            fillOpacity={0.7}
          />
          <Rect
            x={left}
            y={1}
            width={right - left}
            height={FRAME_HEIGHT - 2}
            rx={CORNER.mark}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2}
          />
          <Path d={handleAt(left) + handleAt(right)} fill={palette.accent} />
          <Path
            d={gripAt(left) + gripAt(right)}
            stroke={palette.inkOnAccent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
        {dragged && (
          <Text
            {...AXIS_FONT}
            x={width / 2}
            y={HEIGHT - BASELINE}
            textAnchor="middle"
            fontWeight="700"
            fill={palette.accent}
          >
            {words.span({ ...session, ...session.recorded }, from, to)}
          </Text>
        )}
      </Svg>
      <TouchLayer onPoint={drop} onDrag={drag} />
    </View>
  );
}
