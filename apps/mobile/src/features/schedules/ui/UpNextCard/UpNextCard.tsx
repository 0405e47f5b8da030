import { nextOfType } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useMismatch } from '../../lib/useMismatch';
import { usePlans } from '../../lib/usePlans';
import { useScheduleActions } from '../../lib/useScheduleActions';
import { SchedulesPlaceholder } from '../SchedulesPlaceholder';
import { UpNextRuns } from './-Runs';
import { UpNextWarnings } from './-Warnings';

/** Home's next warm-up and next alarm, under any warning that they may not run. */
export function UpNextCard(): ReactElement {
  const plans = usePlans();
  const mismatch = useMismatch(plans);
  const { skip, unskip } = useScheduleActions();
  if (!plans) return <SchedulesPlaceholder height={150} />;

  const { items, wanted, held, mattress, now } = plans;
  const isOfflineWithAlarm = !mattress.online && nextOfType(held, 'alarm', now) !== null;
  return (
    <>
      <UpNextWarnings items={items} mismatch={mismatch} isOfflineWithAlarm={isOfflineWithAlarm} />
      <UpNextRuns items={items} wanted={wanted} now={now} onSkip={skip} onUnskip={unskip} />
    </>
  );
}
