import { monthProgress, mostPointsIn, savingsMonthOf, suggestGoal } from '@smart-mattress/domain';
import type { LocalDate, SavingsMonth, Tally } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';

import { useGoalIn } from '../../lib/useGoalIn';
import { GoalEditor } from '../GoalEditor';
import { MonthGraph } from '../MonthGraph';

interface IMonthSavingsProps {
  tally: Tally;
  month: SavingsMonth;
  today: LocalDate;
  overNight: LocalDate;
}

export function MonthSavings({ tally, month, today, overNight }: IMonthSavingsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const goal = useGoalIn(month, today);

  const isCurrent = month === savingsMonthOf(today);
  const suggested = isCurrent ? suggestGoal(month, tally) : null;
  const target = goal ?? suggested;
  const progress = monthProgress(month, target, tally, overNight);
  const { total, standing } = progress;
  const figures = { count: total, points: format.number(total), goal: format.number(target ?? 0) };
  const headline = t(goal === null ? 'savings.points' : 'savings.month.ofGoal', figures);
  const verdict =
    goal === null && suggested !== null
      ? t('savings.month.suggested', figures)
      : t(`savings.month.${standing.kind}`, {
          perNight: 'pointsPerNight' in standing ? standing.pointsPerNight : 0,
          month: format.month(month),
          most: format.number(mostPointsIn(month)),
        });

  return (
    <>
      <AppText variant="figure">{headline}</AppText>
      <AppText variant="note" tone="soft">
        {verdict}
      </AppText>
      <MonthGraph
        progress={progress}
        label={t('savings.month.graph', { month: format.month(month), headline, verdict })}
      />
      {isCurrent && (
        <Button
          variant="quiet"
          icon="target"
          label={t(goal === null ? 'savings.goal.set' : 'savings.goal.change')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <GoalEditor
          month={month}
          goal={goal}
          suggested={suggested}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
