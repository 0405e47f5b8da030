import { DAYS_PER_WEEK, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { usePalette } from '@/theme';

import { gridLevels } from '../../lib/gridLevels';
import { linePath, circlePath } from '../../lib/svgPaths';
import type { Slot } from '../../lib/slotsOf';
import { TrendChart } from '../TrendChart';

/** The axis reaches at least this low, so that a point or two is not drawn as a cliff. */
const MAX_AXIS_START = 60;
const ROOM_BELOW = 8;

interface IScoreTrendProps {
  /** At least one has a score. */
  slots: readonly Slot[];
  /** Against the period before, when that has a score. */
  comparison: string | undefined;
  onOpen: (date: LocalDate) => void;
}

export function ScoreTrend({ slots, comparison, onOpen }: IScoreTrendProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const { t } = useTranslation();
  const scores = slots.map(({ session }) => session?.score ?? null);
  const scored = scores.filter((score) => score !== null);
  const [low, high] = [Math.min(...scored), Math.max(...scored)];
  const best = t('report.trend.best', {
    score: high,
    dates: format.night(slots[scores.lastIndexOf(high)]!.date),
  });
  const levels = gridLevels(Math.min(low, MAX_AXIS_START), 100, [10, 20]).reverse();
  // A dip's label goes under it, clear of the line, unless the dates are there.
  const isDip = (slot: number): boolean => {
    const score = scores[slot] ?? 0;
    const beside = [scores[slot - 1], scores[slot + 1]].flatMap((other) => other ?? []);
    return (
      score > levels.at(-1)! + ROOM_BELOW &&
      beside.reduce((sum, other) => sum + other - score, 0) > 0
    );
  };
  const isWeek = slots.length === DAYS_PER_WEEK;

  return (
    <TrendChart
      takeaway={comparison ?? best}
      summary={t('report.trend.scoreSummary', { low, high })}
      slots={slots}
      levels={levels.map((value) => ({ value, label: String(value) }))}
      onOpen={onOpen}
    >
      {({ xOf, yOf }) => {
        const points = scores.map((score, slot) =>
          score === null ? null : { x: xOf(slot), y: yOf(score) },
        );
        const dots = points.map((point) =>
          point ? circlePath(point.x, point.y, isWeek ? 4.5 : 2.75) : '',
        );
        return (
          <>
            <Path
              testID="score-line"
              d={linePath(points)}
              fill="none"
              stroke={palette.accent}
              strokeWidth={isWeek ? 2 : 1.5}
              strokeLinejoin="round"
            />
            <Path testID="score-dots" d={dots.join('')} fill={palette.accent} />
            {isWeek &&
              points.map(
                (point, slot) =>
                  point && (
                    <Text
                      key={slot}
                      x={point.x}
                      y={point.y + (isDip(slot) ? 19 : -10)}
                      textAnchor="middle"
                      fill={palette.ink}
                    >
                      {String(scores[slot])}
                    </Text>
                  ),
              )}
          </>
        );
      }}
    </TrendChart>
  );
}
