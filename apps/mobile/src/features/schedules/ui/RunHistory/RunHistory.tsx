import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { useScheduleHistory } from '../../lib/useScheduleHistory';
import { useScheduleWords } from '../../lib/useScheduleWords';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 16;
const ICONS = { rang: 'bell', warmed: 'thermometer', missed: 'alert-circle' } as const;

export function RunHistory(): ReactElement | null {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const events = useScheduleHistory();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('schedules.history.title')} />
      <Card rows>
        {events.slice(0, shown).map(({ id, kind, type, at }) => (
          <ListRow
            key={id}
            icon={ICONS[kind]}
            title={t(`schedules.history.${kind === 'missed' ? (`missed.${type}` as const) : kind}`)}
            detail={words.list([
              words.when(Date.parse(at)),
              kind === 'missed' && t('schedules.history.missedWhy'),
            ])}
          />
        ))}
        {events.length > shown && (
          <Button
            label={t('schedules.history.more')}
            variant="quiet"
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Card>
    </>
  );
}
