import type { LocalDate, Night, PeriodSummary } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { useIsMember } from '@/hooks/useAccount';
import { CORNER, usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';

import { gridLevels } from '../../lib/gridLevels';
import { barPath } from '../../lib/svgPaths';
import { Legend } from '../Legend';
import { SleepGoalRow } from '../SleepGoalRow';
import { TrendChart } from '../TrendChart';

const STEPS_MIN = [120, 180, 240, 360, 480];
/** Parts a nap from the sleep under it. */
const GAP = 1.5;

interface ISleptTrendProps {
  slots: readonly Night[];
  summary: PeriodSummary;
  goalMin: number;
  onOpen: (date: LocalDate) => void;
}

/** Time slept against the goal, with naps stacked on the night's sleep. */
export function SleptTrend({ slots, summary, goalMin, onOpen }: ISleptTrendProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const { t } = useTranslation();
  const isMember = useIsMember();
  const { averages, shortfallMin, nightsAtGoal } = summary;
  const longest = Math.max(goalMin, ...slots.map(({ asleepMin }) => asleepMin));
  const levels = gridLevels(0, longest, STEPS_MIN).reverse();

  function takeaway(): string {
    const average = format.duration(averages.asleepMin);
    if (averages.asleepMin >= goalMin) return t('report.trend.slept.met', { average });
    if (shortfallMin === 0) return t('report.trend.slept.partMissed', { average });
    const shortfall = format.duration(shortfallMin);
    const { nights } = averages;
    return t(`report.trend.slept.${nights === 1 ? 'shortOnce' : 'short'}`, {
      average,
      shortfall,
      nights,
    });
  }

  return (
    <Card>
      <AppText>{takeaway()}</AppText>
      <TrendChart
        summary={t('report.trend.slept.summary', { met: nightsAtGoal, all: averages.nights })}
        slots={slots}
        levels={levels.map((value) => ({ value, label: value > 0 ? format.duration(value) : '0' }))}
        onOpen={onOpen}
      >
        {({ yOf, barOf, lineAt }) => {
          const sleeps = slots.map(({ asleepMin, napMin }, slot) => {
            const top = yOf(asleepMin - napMin);
            return asleepMin > napMin ? barPath(barOf(slot), top, yOf(0) - top, CORNER.mark) : '';
          });
          const naps = slots.map(({ asleepMin, napMin }, slot) => {
            const height = Math.max(GAP, yOf(0) - yOf(napMin) - GAP);
            const top = yOf(asleepMin - napMin) - GAP - height;
            return napMin > 0 ? barPath(barOf(slot), top, height, CORNER.mark) : '';
          });
          return (
            <>
              <Path d={sleeps.join('')} fill={palette.deepSleep} />
              <Path testID="nap-bars" d={naps.join('')} fill={palette.lightSleep} />
              <Path
                d={lineAt(goalMin)}
                stroke={palette.card}
                strokeWidth={3}
                strokeDasharray="5 3"
              />
              <Path
                d={lineAt(goalMin)}
                stroke={palette.accent}
                strokeWidth={1.5}
                strokeDasharray="5 3"
              />
            </>
          );
        }}
      </TrendChart>
      <Legend
        keys={[
          { shape: 'bar', colour: 'deepSleep', label: t('report.kinds.sleep') },
          slots.some(({ napMin }) => napMin > 0) && {
            shape: 'bar',
            colour: 'lightSleep',
            label: t('report.kinds.nap'),
          },
          {
            shape: 'line',
            colour: 'accent',
            label: t('report.trend.slept.goal', { met: nightsAtGoal, all: averages.nights }),
          },
        ]}
      />
      {/* The shortfall must not send someone who lies awake to bed for longer. */}
      {shortfallMin > 0 && summary.isLyingAwake && (
        <AppText variant="note">{t('report.trend.slept.notLonger')}</AppText>
      )}
      {isMember && <SleepGoalRow goalMin={goalMin} />}
    </Card>
  );
}
