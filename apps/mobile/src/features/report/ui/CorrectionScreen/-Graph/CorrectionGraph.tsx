import { stageRunsOf, STAGES } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import { useTranslation } from '@/copy';
import type { SessionWithEpochs } from '@/storage/nightReader';
import { AXIS_FONT, SPACE, usePalette } from '@/theme';
import { useCardWidth } from '@/ui/Card';

import { BASELINE, STAGE_COLOURS } from '../../../lib/chart';
import { clockSpan } from '../../../lib/nightClock';
import type { Trim } from '../../../lib/trim';
import { useReportWords } from '../../../lib/useReportWords';
import { Legend } from '../../Legend';
import { StageLanes } from '../../StageLanes';
import { CorrectionGraphFrame } from './-Frame';
import { HEIGHT, INSET, LANE_HEIGHT } from './CorrectionGraph.const';
import { styles } from './CorrectionGraph.styles';

interface ICorrectionGraphProps {
  session: SessionWithEpochs;
  trim: Trim;
  onChange: (trim: Trim) => void;
}

/** All that was recorded, with a frame around the part kept. The time fields do the same by keyboard. */
export function CorrectionGraph({ session, trim, onChange }: ICorrectionGraphProps): ReactElement {
  const palette = usePalette();
  const words = useReportWords();
  const { t } = useTranslation();
  const { width, onLayout } = useCardWidth();
  const { stages } = session.recording;
  const whole = { ...session, ...session.recorded };
  const times = clockSpan(whole);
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
            <G transform={`translate(${INSET} 0)`}>
              <StageLanes
                runs={stageRunsOf(stages)}
                width={width - 2 * INSET}
                top={SPACE.snug}
                laneHeight={LANE_HEIGHT}
                barHeight={26}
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
        <CorrectionGraphFrame session={session} trim={trim} width={width} onChange={onChange} />
      </View>
    </>
  );
}
