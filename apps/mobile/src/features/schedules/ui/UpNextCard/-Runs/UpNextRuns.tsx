import {
  DAY_MS,
  DAYS_PER_WEEK,
  listOccurrences,
  nextOfType,
  SECOND_MS,
} from '@smart-mattress/domain';
import type { Instant, Occurrence, SchedulePlan } from '@smart-mattress/domain';
import { router } from 'expo-router';
import { Fragment, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { MattressTimeNote } from '@/features/common/ui/MattressTimeNote';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Deferred } from '@/ui/Deferred';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { Tappable } from '@/ui/Tappable';

import type { ItemState, ScheduleItem } from '../../../lib/outbox/scheduleItems';
import { openEditor } from '../../../lib/routes';
import { useScheduleWords } from '../../../lib/useScheduleWords';
import { SyncBadge } from '../../SyncBadge';
import { styles } from './UpNextRuns.styles';

const DOUBLE_TAP_MS = SECOND_MS;

interface IUpNextRunsProps {
  items: readonly ScheduleItem[];
  wanted: SchedulePlan;
  now: Instant;
  onSkip: (run: Occurrence) => void;
  onUnskip: (run: Occurrence) => void;
}

export function UpNextRuns({
  items,
  wanted,
  now,
  onSkip,
  onUnskip,
}: IUpNextRunsProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const skippedAt = useRef(0);
  const alarm = nextOfType(wanted, 'alarm', now);
  const warmUp = nextOfType(wanted, 'heater', now);
  const runs = [warmUp, alarm].filter((run) => run !== null).sort((a, b) => a.at - b.at);
  const stateOf = ({ scheduleId }: Occurrence): ItemState =>
    items.find(({ id }) => id === scheduleId)!.state;
  const until = alarm?.at ?? now + DAYS_PER_WEEK * DAY_MS;
  const skipped = listOccurrences(wanted.schedules, wanted.calendar, now + 1, until).filter(
    (run) => run.type === 'alarm' && run.skip === 'date' && stateOf(run) !== 'refused',
  );

  /** After a skip the following alarm takes this row, and a double tap must not skip it too. */
  function skip(run: Occurrence): void {
    if (Date.now() - skippedAt.current < DOUBLE_TAP_MS) return;
    skippedAt.current = Date.now();
    onSkip(run);
  }

  function row(run: Occurrence): ReactElement {
    const state = stateOf(run);
    // A refused edit is decided on the list first, since any other edit would replace it.
    const isRefused = state === 'refused';
    return (
      <View style={styles.row}>
        <Tappable
          onPress={() => (isRefused ? router.navigate('/schedules') : openEditor(run.scheduleId))}
          style={styles.run}
        >
          <AppText variant="note" tone="soft">
            {words.list([t(`schedules.next.${run.type}`), words.day(run.startsAt)])}
          </AppText>
          <View style={styles.figures}>
            <AppText variant="figure">
              {run.type === 'alarm' ? words.time(run.at) : words.span(run)}
            </AppText>
            <SyncBadge state={state} />
          </View>
        </Tappable>
        {run.type === 'alarm' && !isRefused && (
          <Button
            label={t('schedules.next.skip')}
            variant="outline"
            onPress={() => skip(run)}
            style={styles.skip}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <Card rows>
        {runs.map((run, index) => (
          <Fragment key={run.type}>
            {index > 0 && <Divider />}
            {row(run)}
          </Fragment>
        ))}
        {!alarm && warmUp && <Divider />}
        {!alarm && (
          <ListRow
            icon="bell-off"
            title={t(items.length > 0 ? 'schedules.headline.none' : 'schedules.empty')}
            onPress={() => (items.length > 0 ? router.navigate('/schedules') : openEditor())}
          />
        )}
        {skipped.map((run) => (
          <View key={run.scheduleId + run.date} style={styles.row}>
            <AppText variant="note" tone="soft" style={styles.run}>
              {t('schedules.next.skipping', { when: words.when(run.at) })}
            </AppText>
            <Button
              label={t('schedules.next.unskip')}
              variant="quiet"
              onPress={() => onUnskip(run)}
            />
          </View>
        ))}
      </Card>
      {/* The first request for the phone's time zone is slow. */}
      <Deferred>{runs.length > 0 && <MattressTimeNote />}</Deferred>
    </>
  );
}
