import { firstOpenNight, MONTHS_PER_YEAR, savingsMonthOf } from '@smart-mattress/domain';
import { shiftMonth, type Tally } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ChipTabs } from '@/ui/ChipTabs';
import { Stepper } from '@/ui/Stepper';

import type { SavingsClock } from '../../lib/useSavingsClock';
import { MonthSavings } from '../MonthSavings';
import { YearSavings } from '../YearSavings';
import { styles } from './ProgressCard.styles';

interface IProgressCardProps {
  tally: Tally;
  clock: SavingsClock;
}

const SPANS = ['month', 'year'] as const;

export function ProgressCard({ tally, clock }: IProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('month');
  const openMonth = savingsMonthOf(firstOpenNight(tally, clock.overNight));
  // Counted back from today, so that the card moves on when the month turns.
  const [chosenSteps, setStepsBack] = useState<number | null>(null);
  const isLastMonthOpen = span === 'month' && openMonth < savingsMonthOf(clock.today);
  const stepsBack = chosenSteps ?? (isLastMonthOpen ? 1 : 0);
  const length = span === 'month' ? 1 : MONTHS_PER_YEAR;
  const last = shiftMonth(savingsMonthOf(clock.today), -stepsBack * length);
  const first = shiftMonth(last, 1 - length);
  const title =
    span === 'month' ? format.month(last) : t('savings.year.span', { to: format.month(last) });

  return (
    <Card>
      <ChipTabs
        label={t('savings.span')}
        options={SPANS.map((value) => ({ value, label: t(`savings.${value}.tab`) }))}
        value={span}
        onChange={(value) => {
          setSpan(value);
          setStepsBack(null);
        }}
      />
      <View style={styles.stepper}>
        <Stepper
          labels={{ previous: t(`savings.${span}.earlier`), next: t(`savings.${span}.later`) }}
          hasPrevious={first > savingsMonthOf(tally.firstNight ?? clock.today)}
          hasNext={stepsBack > 0}
          onStep={(direction) => setStepsBack(stepsBack - direction)}
        >
          <AppText variant="section" heading={2} centered aria-live="polite">
            {title}
          </AppText>
        </Stepper>
      </View>
      {span === 'month' ? (
        <MonthSavings tally={tally} month={last} today={clock.today} overNight={clock.overNight} />
      ) : (
        <YearSavings totals={tally.months} from={first} />
      )}
    </Card>
  );
}
