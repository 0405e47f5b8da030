import { shiftDate, effectOfAway, MAX_AWAY_DAYS, toWallTime } from '@smart-mattress/domain';
import type {
  AwayRange,
  Instant,
  LocalDate,
  Occurrence,
  SchedulePlan,
} from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useMattress } from '@/hooks/useMattress';
import { useSaveEdit } from '@/hooks/useOutbox';
import { deviceEdits } from '@/store/deviceEdits';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Notice } from '@/ui/Notice';

import { useScheduleWords } from '../../../lib/useScheduleWords';
import { OutcomeCard } from '../../OutcomeCard';
import { styles } from './AwayEditor.styles';

interface IAwayEditorProps {
  plan: SchedulePlan;
  now: Instant;
  /** Null when there is none, or it is over. */
  current: AwayRange | null;
  onClose: () => void;
}

export function AwayEditor({ plan, now, current, onClose }: IAwayEditorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const errorText = useErrorText();
  const { linkId } = useMattress();
  const edit = useSaveEdit(deviceEdits);
  const today = toWallTime(plan.calendar.utcOffsets, now).date;
  const [range, setRange] = useState(current ?? { from: today, to: shiftDate(today, 1) });
  const { skipped, resumesWith } = effectOfAway(plan, range, now);
  const alarms = skipped.filter(({ type }) => type === 'alarm').length;
  const warmUps = skipped.length - alarms;
  const earliest = current && current.from < today ? current.from : today;
  const save = (away: AwayRange | null): void =>
    edit.mutate({ away, linkId }, { onSuccess: onClose });

  function leaveOn(from: LocalDate): void {
    const fits = from < range.to && range.to <= shiftDate(from, MAX_AWAY_DAYS);
    setRange({ from, to: fits ? range.to : shiftDate(from, 1) });
  }

  function line(key: 'first' | 'last' | 'resumes', run?: Occurrence | null): string | null {
    if (!run) return null;
    const value = `${format.dateWithWeekday(run.landsOn)} ${words.time(run.at)}`;
    return t('common.labelled', {
      label: t(`schedules.away.${key}`),
      value: format.list(value, t(`schedules.run.${run.type}`)),
    });
  }

  const counts = format.list(
    alarms > 0 && t('schedules.away.alarms', { count: alarms }),
    warmUps > 0 && t('schedules.away.warmUps', { count: warmUps }),
  );

  return (
    <BottomSheet title={t('schedules.away.title')} onClose={onClose}>
      <AppText tone="soft">{t('schedules.away.rule')}</AppText>
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateField
            label={t('schedules.away.from')}
            value={range.from}
            min={earliest}
            max={shiftDate(today, MAX_AWAY_DAYS)}
            onChange={leaveOn}
          />
        </View>
        <View style={styles.date}>
          <DateField
            label={t('schedules.away.to')}
            value={range.to}
            min={shiftDate(range.from, 1)}
            max={shiftDate(range.from, MAX_AWAY_DAYS)}
            onChange={(to) => setRange({ ...range, to })}
          />
        </View>
      </View>
      <OutcomeCard
        title={
          counts
            ? t('common.labelled', { label: t('schedules.away.skipped'), value: counts })
            : t('schedules.away.nothing')
        }
        notes={[
          line('first', skipped[0]),
          skipped.length > 1 && line('last', skipped.at(-1)),
          line('resumes', resumesWith),
        ]}
      />
      {edit.error && <Notice tone="problem" message={errorText(edit.error)} />}
      <Button label={t('common.save')} busy={edit.isPending} onPress={() => save(range)} />
      {current && (
        <Button
          label={t('schedules.restore.away')}
          variant="outline"
          disabled={edit.isPending}
          onPress={() => save(null)}
        />
      )}
    </BottomSheet>
  );
}
