import { stageRunsOf, STAGES } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { useTranslation } from '@/copy';
import type { SessionWithEpochs } from '@/storage/nightReader';
import { AXIS_FONT, CORNER, SPACE, usePalette } from '@/theme';
import { useCardWidth } from '@/ui/Card';
import { TouchLayer } from '@/ui/TouchLayer';

import { BASELINE, STAGE_COLOURS } from '../../../lib/chart';
import { clockSpan } from '../../../lib/nightClock';
import { barPath, verticalPath } from '../../../lib/svgPaths';
import type { Trim } from '../../../lib/trim';
import { useReportWords } from '../../../lib/useReportWords';
import { Legend } from '../../Legend';
import { StageLanes } from '../../StageLanes';
import { styles, TOUCH_MARGIN } from './CorrectionGraph.styles';

const LANE_HEIGHT = 36;
const FRAME_HEIGHT = STAGES.length * LANE_HEIGHT + 2 * SPACE.snug;
const HEIGHT = FRAME_HEIGHT + 22;
const HANDLE = { width: 14, height: 44, grip: 8 };

interface ICorrectionGraphProps {
  session: SessionWithEpochs;
  trim: Trim;
  /** Gets how far through the recording the finger is, from 0 to 1 and beyond. */
  onDrag: (share: number) => void;
}

/** All that was recorded, with a frame around the part kept. The time fields do the same by keyboard. */
export function CorrectionGraph({ session, trim, onDrag }: ICorrectionGraphProps): ReactElement {
  const palette = usePalette();
  const words = useReportWords();
  const { t } = useTranslation();
  const { width, onLayout } = useCardWidth();
  const { stages } = session.recording;
  const whole = { ...session, ...session.recorded };
  const times = clockSpan(whole);
  const inset = HANDLE.width / 2;
  const plot = width - 2 * inset;
  const xOf = (epoch: number): number => (epoch / stages.length) * plot;
  const ends = [xOf(trim.from), xOf(trim.to)] as const;
  const [left, right] = ends;
  const cutOff = [
    { x: 0, width: left },
    { x: right, width: plot - right },
  ];
  const middle = FRAME_HEIGHT / 2;
  const summary = t('report.correction.graph', {
    whole: words.span(whole),
    kept: words.span(whole, trim.from, trim.to),
  });

  return (
    <>
      <Legend
        keys={STAGES.map((stage) => ({
          shape: 'bar',
          colour: STAGE_COLOURS[stage],
          label: t(`report.graph.lanes.${stage}`),
        }))}
      />
      <View accessible role="img" aria-label={summary} style={styles.reach}>
        <View onLayout={onLayout}>
          <Svg width={width} height={HEIGHT}>
            <G transform={`translate(${inset} 0)`}>
              <StageLanes
                runs={stageRunsOf(stages)}
                width={plot}
                top={SPACE.snug}
                laneHeight={LANE_HEIGHT}
                barHeight={26}
              />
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
              <Path
                d={ends
                  .map((x) =>
                    barPath(
                      { x: x - inset, width: HANDLE.width },
                      middle - HANDLE.height / 2,
                      HANDLE.height,
                      inset,
                    ),
                  )
                  .join('')}
                fill={palette.accent}
              />
              <Path
                d={ends
                  .map((x) => verticalPath(x, middle - HANDLE.grip, middle + HANDLE.grip))
                  .join('')}
                stroke={palette.inkOnAccent}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </G>
            <G {...AXIS_FONT} fill={palette.softInk}>
              <Text y={HEIGHT - BASELINE}>{times.from}</Text>
              <Text x={width} y={HEIGHT - BASELINE} textAnchor="end">
                {times.to}
              </Text>
            </G>
          </Svg>
        </View>
        <TouchLayer onPoint={(x) => onDrag((x - TOUCH_MARGIN - inset) / plot)} followsDrag />
      </View>
    </>
  );
}
