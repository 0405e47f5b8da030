import { dayPartOf, isAwayAt, suggestBedtime, toWallTime } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { CheckIn } from '@/features/checkIn/ui/CheckIn';
import { CoachCard } from '@/features/coach/ui/CoachCard';
import { CoachLine } from '@/features/coach/ui/CoachLine';
import { useAlarmState } from '@/features/control/lib/useAlarmState';
import { MissedAlarmNotice } from '@/features/history/ui/MissedAlarmNotice';
import { LastNightBlock } from '@/features/report/ui/LastNightBlock';
import { SavingsSummary } from '@/features/savings/ui/SavingsSummary';
import { UpNextCard } from '@/features/schedules/ui/UpNextCard';
import { useLastNight } from '@/hooks/useLastNight';
import { useMattress } from '@/hooks/useMattress';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { AppText } from '@/ui/AppText';
import { Deferred } from '@/ui/Deferred';
import { Page } from '@/ui/Page';

import { chooseFocus } from '../../lib/chooseFocus';
import { useIsOccupied } from '../../lib/useIsOccupied';
import { useRoutine } from '../../lib/useRoutine';
import { BedtimeNote } from '../BedtimeNote';
import { HomeHeadline } from '../HomeHeadline';
import { MattressStatus } from '../MattressStatus';
import { Shortcuts } from '../Shortcuts';
import { TurnInCard } from '../TurnInCard';

/** The same blocks all day, in the order that suits the sleeper's own hour. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const mattress = useMattress();
  const routine = useRoutine();
  const lastNight = useLastNight();
  const isOccupied = useIsOccupied();
  const isWaking = useAlarmState() !== null;
  const refreshAll = useRefreshAll();

  const { now, utcOffsets, goalMin } = routine;
  const isAway = isAwayAt(mattress.away, toWallTime(utcOffsets, now));
  const focus = chooseFocus({ dayPart: dayPartOf(routine), isAway, isOccupied, isWaking });
  const isBedtime = focus === 'nextSleep' || focus === 'inBed';
  const advice = focus === 'nextSleep' ? suggestBedtime(routine) : null;
  const sleptElsewhere = lastNight?.isUnconfirmed || lastNight?.wasAway;
  const isInFirstNight = isOccupied && lastNight?.latest === null;
  const coachedNight = sleptElsewhere ? undefined : lastNight?.latest?.nightOf;
  const mayAsk = !isAway && !isOccupied && !isWaking && !sleptElsewhere;
  const checkIn = mayAsk && <CheckIn routine={routine} />;

  // The alarm's card keeps its place in the tree, so that a change of focus closes none of its sheets.
  return (
    <Page onRefresh={refreshAll}>
      <MattressStatus device={mattress} />
      <MissedAlarmNotice />
      {focus === 'lastNight' ? (
        <>
          <LastNightBlock />
          {isOccupied && (
            <AppText variant="note" tone="soft">
              {t('home.reportGrows')}
            </AppText>
          )}
          {coachedNight && (
            <CoachCard night={coachedNight} isDated={coachedNight !== lastNight?.date} />
          )}
          {checkIn}
        </>
      ) : (
        <>
          <HomeHeadline focus={focus} awayUntil={mattress.away?.to} />
          {isOccupied && !isAway && <AppText tone="soft">{t('home.reportLater')}</AppText>}
        </>
      )}
      <UpNextCard
        isLead={isBedtime}
        alarmNote={
          advice && <BedtimeNote advice={advice} goalMin={goalMin} utcOffsets={utcOffsets} />
        }
      />
      {isBedtime && <TurnInCard isInBed={isOccupied} />}
      {focus !== 'lastNight' && !isInFirstNight && (
        <>
          <LastNightBlock isBrief>
            {coachedNight && <CoachLine night={coachedNight} />}
          </LastNightBlock>
          {checkIn}
        </>
      )}
      <Deferred>
        <SavingsSummary />
        <Shortcuts />
      </Deferred>
    </Page>
  );
}
