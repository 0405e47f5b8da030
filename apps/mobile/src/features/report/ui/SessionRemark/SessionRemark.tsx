import {
  hasProvisionalPoints,
  isFullNight,
  MIN_SCORED_MIN,
  nightBandOf,
  sessionKindOf,
  SHORT_SLEEP_MIN,
} from '@smart-mattress/domain';
import type { Instant, Night, SleepSession } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { useNow } from '@/hooks/useNow';
import { AppText } from '@/ui/AppText';

type Remark = 'tooShort' | 'notScored' | 'provisional' | 'notAveraged' | 'short';

function findRemark(night: Night, session: SleepSession, now: Instant): Remark | null {
  if (sessionKindOf(session) === 'excluded') return null;
  if (session.score === null) return night.scored ? 'notScored' : 'tooShort';
  if (hasProvisionalPoints(night, now)) return 'provisional';
  if (!isFullNight(night)) return 'notAveraged';
  return nightBandOf(night) === 'short' ? 'short' : null;
}

interface ISessionRemarkProps {
  night: Night;
  session: SleepSession;
}

/** Why a session's score is missing, or is not the whole story. */
export function SessionRemark({ night, session }: ISessionRemarkProps): ReactElement | null {
  const format = useFormat();
  const { t } = useTranslation();
  const remark = findRemark(night, session, useNow());
  if (!remark) return null;
  const duration = format.duration(remark === 'short' ? SHORT_SLEEP_MIN : MIN_SCORED_MIN);
  return (
    <AppText variant="note" tone="soft">
      {t(`report.remarks.${remark}`, { duration })}
    </AppText>
  );
}
