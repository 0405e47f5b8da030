import {
  listSilencedAlarms,
  listTonightsWarmUps,
  nextOfType,
  repeatOf,
} from '@smart-mattress/domain';
import type { Occurrence } from '@smart-mattress/domain';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import type { IAction } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Deferred } from '@/ui/Deferred';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import type { ScheduleItem } from '../../lib/outbox/scheduleItems';
import { openEditor, openScheduleList } from '../../lib/routes';
import { runStateOf } from '../../lib/runStateOf';
import { useMismatch } from '../../lib/useMismatch';
import { usePlans } from '../../lib/usePlans';
import { useRunActions } from '../../lib/useRunActions';
import { MoveRunForm } from '../MoveRunForm';
import { RotaEndNotice } from '../RotaEndNotice';
import { RunRow } from '../RunRow';
import { SchedulesPlaceholder } from '../SchedulesPlaceholder';
import { WarmBySheet } from '../WarmBySheet';
import { UpNextRun } from './-Run';
import { UpNextSilenced } from './-Silenced';
import { UpNextWarnings } from './-Warnings';
import { styles } from './UpNextCard.styles';

/** Later ones are on the calendar. */
const SHOWN_SILENCED = 2;

interface IUpNextCardProps {
  /** Shows the alarm's time large, for the hours when it is what Home is about. */
  isLead?: boolean;
  /** Goes under the next alarm. */
  alarmNote?: ReactNode;
}

/** Home's next alarm and next warm-up, under any warning that they may not run. */
export function UpNextCard({ isLead = false, alarmNote }: IUpNextCardProps): ReactElement {
  const { t } = useTranslation();
  const plans = usePlans();
  const mismatch = useMismatch(plans);
  const { restore } = useRunActions();
  const [sheet, setSheet] = useState<Occurrence | 'warmBy' | null>(null);
  if (!plans) return <SchedulesPlaceholder height={190} />;

  const { items, wanted, held, mattress, now } = plans;
  const isOfflineWithAlarm = !mattress.online && nextOfType(held, 'alarm', now) !== null;
  const alarm = nextOfType(wanted, 'alarm', now);
  const warmUp = nextOfType(wanted, 'heater', now);
  const tonight = listTonightsWarmUps(wanted, now).find(({ at, skip }) => at > now && !skip);
  const close = (): void => setSheet(null);
  const itemOf = (run: Occurrence): ScheduleItem | undefined =>
    items.find(({ id }) => id === run.scheduleId);
  const warmAction = {
    label: t(tonight ? 'schedules.next.changeWarmUp' : 'schedules.next.warm'),
    onPress: () => setSheet('warmBy'),
  };

  function open(run: Occurrence): void {
    close();
    if (itemOf(run)?.refusal) openScheduleList();
    else openEditor(run.scheduleId);
  }

  function runRow(run: Occurrence, action: IAction): ReactElement {
    const state = runStateOf(run, items, held);
    const isWarming =
      state === 'held' && run.startsAt <= now && mattress.online && mattress.heaterOn;
    return (
      <UpNextRun
        run={run}
        state={isWarming ? 'warming' : state}
        isLarge={isLead && run.type === 'alarm'}
        usualTime={itemOf(run)!.time}
        action={action}
        onPress={() => open(run)}
      />
    );
  }

  function moveSheet(run: Occurrence): ReactElement {
    const item = itemOf(run);
    const label = t(
      item && repeatOf(item) !== 'once' ? 'schedules.once.everyTime' : 'schedules.list.edit',
    );
    return (
      <BottomSheet title={t('schedules.once.title')} onClose={close}>
        <MoveRunForm
          runKey={run}
          plan={wanted}
          now={now}
          onDone={close}
          extraAction={{ label, onPress: () => open(run) }}
        />
      </BottomSheet>
    );
  }

  return (
    <>
      <UpNextWarnings items={items} mismatch={mismatch} isOfflineWithAlarm={isOfflineWithAlarm} />
      <Card rows>
        {listSilencedAlarms(wanted, now)
          .slice(0, SHOWN_SILENCED)
          .map((run) => (
            <Fragment key={run.scheduleId + run.date}>
              <UpNextSilenced
                run={run}
                state={runStateOf(run, items, held)}
                onRestore={() => restore(run)}
              />
              <Divider />
            </Fragment>
          ))}
        {alarm ? (
          runRow(alarm, { label: t('schedules.next.changeAlarm'), onPress: () => setSheet(alarm) })
        ) : (
          <ListRow
            icon="bell-off"
            title={t(items.length > 0 ? 'schedules.headline.none' : 'schedules.empty')}
            onPress={() => (items.length > 0 ? openScheduleList() : openEditor())}
          />
        )}
        {alarmNote ? <View style={styles.alarmNote}>{alarmNote}</View> : null}
        <Divider />
        {warmUp ? (
          runRow(warmUp, warmAction)
        ) : (
          <RunRow actions={[warmAction]}>
            <AppText tone="soft">{t('schedules.next.noWarmUp')}</AppText>
          </RunRow>
        )}
      </Card>
      <RotaEndNotice plan={wanted} now={now} />
      {/* The first request for the phone's time zone is slow. */}
      <Deferred>{(alarm ?? warmUp) && <MattressTimeNote />}</Deferred>
      {sheet === 'warmBy' ? (
        <WarmBySheet plan={wanted} now={now} tonight={tonight} onClose={close} />
      ) : (
        sheet && moveSheet(sheet)
      )}
    </>
  );
}
