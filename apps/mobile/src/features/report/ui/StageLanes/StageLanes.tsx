import { STAGES, type StageRun } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { CORNER, usePalette } from '@/theme';

import { STAGE_COLOURS } from '../../lib/chart';
import { barsOf } from '../../lib/nightGeometry';
import { barPath, verticalPath } from '../../lib/svgPaths';

interface IStageLanesProps {
  runs: readonly StageRun[];
  width: number;
  top: number;
  laneHeight: number;
  barHeight: number;
}

/** Awake above light above deep, with a thin line at each change of stage. Goes inside an `Svg`. */
export function StageLanes({
  runs,
  width,
  top,
  laneHeight,
  barHeight,
}: IStageLanesProps): ReactElement {
  const palette = usePalette();
  const count = runs.at(-1)?.end ?? 1;
  const middleOf = (lane: number): number => top + (lane + 0.5) * laneHeight;
  const connectors = runs.map(({ stage, end }, index) => {
    const next = runs[index + 1]?.stage;
    if (!stage || !next) return '';
    const x = (end / count) * width;
    return verticalPath(x, middleOf(STAGES.indexOf(stage)), middleOf(STAGES.indexOf(next)));
  });
  return (
    <>
      <Path
        d={connectors.join('')}
        stroke={palette.lightSleep}
        strokeOpacity={0.4}
        strokeWidth={0.75}
      />
      {STAGES.map((stage, lane) => (
        <Path
          key={stage}
          testID={`lane-${stage}`}
          fill={palette[STAGE_COLOURS[stage]]}
          d={barsOf(
            runs.filter((run) => run.stage === stage),
            count,
            width,
          )
            .map((bar) => barPath(bar, middleOf(lane) - barHeight / 2, barHeight, CORNER.mark - 1))
            .join('')}
        />
      ))}
    </>
  );
}
