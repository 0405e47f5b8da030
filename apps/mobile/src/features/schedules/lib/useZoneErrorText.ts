import { ApiError } from '@/api/ApiError';
import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';

import { useScheduleList } from './useScheduleList';
import { useScheduleWords } from './useScheduleWords';

/** Why a change of zone failed. When a schedule is the reason, this names it. */
export function useZoneErrorText(): (error: Error) => string {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const errorText = useErrorText();
  const { data } = useScheduleList();
  return (error) => {
    if (!(error instanceof ApiError)) return errorText(error);
    const other = data?.schedules.find(({ id }) => id === error.otherId);
    if (!other) return errorText(error);
    const reason = error.code === 'zone_drops_run' ? 'past' : 'clash';
    return t(`schedules.zone.${reason}`, { name: words.name(other) });
  };
}
