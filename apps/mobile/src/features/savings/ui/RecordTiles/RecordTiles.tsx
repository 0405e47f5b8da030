import { findBestNight, milestonesReached, morningAfter, streaksOf } from '@smart-mattress/domain';
import type { LocalDate, StreakRun, Tally } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { ListRow } from '@/ui/ListRow';
import { StatGrid, StatTile } from '@/ui/StatTile';

import { usePointsText } from '../../lib/usePointsText';
import type { SavingsClock } from '../../lib/useSavingsClock';

interface IRecordTilesProps {
  tally: Tally;
  clock: SavingsClock;
}

export function RecordTiles({ tally, clock }: IRecordTilesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pointsText = usePointsText();
  const [sheet, setSheet] = useState<'streak' | 'milestones' | null>(null);
  const close = (): void => setSheet(null);
  const best = findBestNight(tally.settled);
  const milestones = milestonesReached(tally);
  const [milestone] = milestones;
  const { current, longest } = streaksOf(tally, clock.heardUpTo);
  const dateOf = (date: LocalDate): string => format.datesSeenFrom(date, date, clock.today);
  const nightText = (night: LocalDate): string =>
    format.datesSeenFrom(night, morningAfter(night), clock.today);
  const lengthOf = (run: StreakRun | null): string =>
    t('savings.streak.nights', {
      count: run?.nights ?? 0,
      nights: format.number(run?.nights ?? 0),
    });

  return (
    <>
      <StatGrid>
        <StatTile
          label={t('savings.streak.title')}
          value={lengthOf(current)}
          note={
            current
              ? t('savings.streak.since', { date: dateOf(current.from) })
              : t('savings.streak.fresh')
          }
          onPress={() => setSheet('streak')}
        />
        {longest && (
          <StatTile
            label={t('savings.streak.longest')}
            value={lengthOf(longest)}
            note={t('savings.streak.until', { date: dateOf(longest.to) })}
            onPress={() => setSheet('streak')}
          />
        )}
        {best && (
          <StatTile
            label={t('savings.best')}
            value={`+${best.points}`}
            note={nightText(best.nightOf)}
            onPress={() => openReport(best.nightOf)}
          />
        )}
        {milestone && (
          <StatTile
            label={t('savings.milestones.latest')}
            value={format.number(milestone.points)}
            note={nightText(milestone.nightOf)}
            onPress={() => setSheet('milestones')}
          />
        )}
      </StatGrid>
      {sheet === 'streak' && (
        <BottomSheet title={t('savings.streak.title')} onClose={close}>
          <AppText>{t('savings.streak.help')}</AppText>
          <AppText>{t('savings.streak.helpPauses')}</AppText>
          <AppText>{t('savings.streak.helpAway')}</AppText>
        </BottomSheet>
      )}
      {sheet === 'milestones' && (
        <BottomSheet title={t('savings.milestones.title')} onClose={close}>
          <View>
            {milestones.map(({ points, nightOf }) => (
              <ListRow
                key={points}
                icon="flag"
                title={pointsText(points)}
                detail={nightText(nightOf)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
