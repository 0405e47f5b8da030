import { MAX_MOVEMENT, sessionFiguresOf, STAGES } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { AXIS_FONT, usePalette } from '@/theme';

import { BASELINE, LABEL_WIDTH } from '../../../lib/chart';
import { axisTicks, clockAt, clockChangeOf } from '../../../lib/nightClock';
import { movementColumns } from '../../../lib/nightGeometry';
import { barPath, verticalPath } from '../../../lib/svgPaths';
import { useReportWords } from '../../../lib/useReportWords';
import { StageLanes } from '../../StageLanes';
import {
  CYCLE_HEIGHT,
  PLOT_BOTTOM,
  GRAPH_HEIGHT,
  LANE_HEIGHT,
  MOVEMENT_HEIGHT,
  STAGES_TOP,
} from '../NightGraphs.const';
import type { INightPlotProps } from '../NightGraphs.typings';

const TICK_ROOM = 46;
const HALF_TICK_LABEL = 17;
/** The last label may move in this far to fit, and still clear its neighbour. */
const MAX_LABEL_SHIFT = 9;
const ROOM_PER_DIGIT = 8;

const LANE_MIDDLES = [
  ['cycle', CYCLE_HEIGHT / 2],
  ...STAGES.map((stage, lane) => [stage, STAGES_TOP + (lane + 0.5) * LANE_HEIGHT] as const),
  ['movement', PLOT_BOTTOM - MOVEMENT_HEIGHT / 3],
] as const;

export function NightGraphsDrawing({ session, runs, width }: INightPlotProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const plot = width - LABEL_WIDTH;
  const xOf = (epoch: number): number => (epoch / session.stages.length) * plot;

  const ticks = axisTicks(session, plot / TICK_ROOM);
  const lastLabelX = plot - HALF_TICK_LABEL;
  const clockChange = clockChangeOf(session);
  const cycles = session.cycleBounds.map(([start, end]) => ({
    x: xOf(start) + 0.75,
    width: Math.max(1, xOf(end - start) - 1.5),
  }));
  const columns = movementColumns(session.stages, session.movement, plot);
  const moves = columns.map((column) => {
    // A square root keeps small turns in sleep visible beside the large movements of waking.
    const height = 1 + Math.sqrt(column.peak / MAX_MOVEMENT) * (MOVEMENT_HEIGHT - 1);
    return barPath(
      { x: column.x, width: Math.max(1.5, column.width - 0.75) },
      PLOT_BOTTOM - height,
      height,
    );
  });

  const peak = Math.max(0, ...columns.map((column) => column.peak));
  const { lightMin, awakeMin } = sessionFiguresOf(session);
  const summary = [
    t('report.graph.summary', {
      span: words.span(session),
      deep: format.duration(session.deepMin),
      light: format.duration(lightMin),
      awake: format.duration(awakeMin),
    }),
    peak === 0
      ? t('report.graph.still')
      : t('report.graph.peak', { time: clockAt(session, session.movement.indexOf(peak)) }),
  ];

  return (
    <View accessible role="img" aria-label={summary.join(' ')}>
      <Svg width={width} height={GRAPH_HEIGHT}>
        <G {...AXIS_FONT} fill={palette.softInk}>
          {LANE_MIDDLES.map(([lane, y]) => (
            <Text key={lane} y={y + BASELINE}>
              {t(`report.graph.lanes.${lane}`)}
            </Text>
          ))}
        </G>
        <G {...AXIS_FONT} transform={`translate(${LABEL_WIDTH} 0)`} textAnchor="middle">
          <Path
            d={ticks
              .map(({ epoch }) => verticalPath(xOf(epoch), STAGES_TOP, PLOT_BOTTOM + 4))
              .join('')}
            stroke={palette.hairline}
          />
          <Path
            d={cycles.map((bar) => barPath(bar, 0, CYCLE_HEIGHT, CYCLE_HEIGHT)).join('')}
            fill={palette.accentWash}
          />
          {cycles.map(
            (bar, index) =>
              bar.width >= String(index + 1).length * ROOM_PER_DIGIT && (
                <Text
                  key={index}
                  x={bar.x + bar.width / 2}
                  y={CYCLE_HEIGHT / 2 + BASELINE}
                  fill={palette.accent}
                >
                  {String(index + 1)}
                </Text>
              ),
          )}
          <StageLanes
            runs={runs}
            width={plot}
            top={STAGES_TOP}
            laneHeight={LANE_HEIGHT}
            barHeight={22}
          />
          <Path testID="lane-movement" d={moves.join('')} fill={palette.controlEdge} />
          {peak === 0 && (
            <Text
              x={plot / 2}
              y={PLOT_BOTTOM - MOVEMENT_HEIGHT / 3 + BASELINE}
              fill={palette.softInk}
            >
              {t('report.graph.still')}
            </Text>
          )}
          {clockChange && (
            <Path
              d={verticalPath(xOf(clockChange.epoch), STAGES_TOP, PLOT_BOTTOM)}
              stroke={palette.ink}
              strokeDasharray="3 3"
            />
          )}
          {ticks.map(
            ({ epoch, time }, index) =>
              xOf(epoch) <= lastLabelX + MAX_LABEL_SHIFT && (
                <Text
                  key={index}
                  x={Math.min(xOf(epoch), lastLabelX)}
                  y={GRAPH_HEIGHT - BASELINE}
                  fill={palette.softInk}
                >
                  {time}
                </Text>
              ),
          )}
        </G>
      </Svg>
    </View>
  );
}
