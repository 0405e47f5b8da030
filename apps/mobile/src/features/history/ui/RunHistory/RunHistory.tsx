import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useDisabledReason } from '@/features/control/lib/useDisabledReason';
import { useHistory } from '@/hooks/useHistory';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { hasFailed } from '../../lib/findAlarmToMention';
import { useRunWords } from '../../lib/useRunWords';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 16;
const ICONS = { alarm: 'bell', heater: 'thermometer' } as const;

export function RunHistory(): ReactElement | null {
  const { t } = useTranslation();
  const wordsOf = useRunWords();
  const runs = useHistory().data ?? [];
  const isOutOfTouch = useDisabledReason() !== null;
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (runs.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <Card rows>
        {runs.slice(0, shown).map((run) => (
          <ListRow
            key={`${run.type} ${run.scheduleId} ${run.at}`}
            icon={hasFailed(run) ? 'alert-circle' : ICONS[run.type]}
            // A saved line cannot say that a run is still under way.
            {...wordsOf(
              isOutOfTouch && run.outcome === 'underWay' ? { ...run, outcome: 'started' } : run,
            )}
          />
        ))}
        {runs.length > shown && (
          <Button
            label={t('history.more')}
            variant="quiet"
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Card>
    </>
  );
}
