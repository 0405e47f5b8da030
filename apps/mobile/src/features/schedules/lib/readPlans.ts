import type { Device, ScheduleList } from '@smart-mattress/contract';

import { withUnsentEdits } from '@/store/deviceEdits';
import { DEVICE_KEY, HISTORY_KEY } from '@/store/queryKeys';
import { serverNow } from '@/store/serverClock';
import type { SignedIn } from '@/store/signedIn';

import { scheduleListKey } from './outbox/scheduleEdits';
import { plansOf, type Plans } from './plansOf';

/** What `usePlans` gives, for code that runs with no screen. */
export function readPlans({ queries, outbox }: SignedIn): Plans | null {
  const savedMattress = queries.getQueryData<Device | null>(DEVICE_KEY);
  if (!savedMattress) return null;
  const list = queries.getQueryData<ScheduleList>(scheduleListKey(savedMattress.linkId));
  if (!list) return null;
  return plansOf({
    list,
    edits: outbox.read('scheduleEdits'),
    mattress: withUnsentEdits(savedMattress, outbox.read('deviceEdits')),
    savedMattress,
    history: queries.getQueryData(HISTORY_KEY),
    now: serverNow(),
  });
}
