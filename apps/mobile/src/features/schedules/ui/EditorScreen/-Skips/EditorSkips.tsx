import { DAY_MS, listOccurrences, withSkip } from '@smart-mattress/domain';
import type { Calendar, IdentifiedSchedule, Instant, LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { SectionHeader } from '@/ui/SectionHeader';

import { styles } from './EditorSkips.styles';

const OFFERED = 4;
const SEARCHED_DAYS = 35;

interface IEditorSkipsProps {
  draft: IdentifiedSchedule;
  calendar: Calendar;
  now: Instant;
  onChange: (skipDates: LocalDate[]) => void;
}

/** The next few days on which it would run, and any later one that is skipped already. */
export function EditorSkips(props: IEditorSkipsProps): ReactElement | null {
  const { draft, calendar, now, onChange } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const runs = listOccurrences([draft], calendar, now + 1, now + SEARCHED_DAYS * DAY_MS)
    .filter(({ skip }) => skip === null || skip === 'date')
    .filter(({ skip }, index) => index < OFFERED || skip === 'date');
  if (runs.length === 0) return null;
  return (
    <Card>
      <SectionHeader title={t('schedules.editor.skipDates')} inCard />
      <View style={styles.dates}>
        {runs.map(({ date, skip }) => (
          <Chip
            key={date}
            label={format.dateWithWeekday(date)}
            aria-label={t('schedules.editor.skipDate', { day: format.dateWithWeekday(date) })}
            selected={skip !== null}
            onPress={() => onChange(withSkip(draft, date, skip === null).skipDates)}
            style={styles.date}
          />
        ))}
      </View>
    </Card>
  );
}
