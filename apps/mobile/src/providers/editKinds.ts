import { checkInEdits } from '@/features/checkIn/lib/checkInEdits';
import { awayMarks, wishEdits } from '@/features/savings/lib/savingsEdits';
import { scheduleEdits } from '@/features/schedules/lib/outbox/scheduleEdits';
import type { QueuedEdit, QueueName } from '@/storage/outbox';
import { accountEdits } from '@/store/accountEdits';
import { correctionEdits } from '@/store/correctionEdits';
import { deviceEdits } from '@/store/deviceEdits';
import type { EditKind } from '@/store/sendEdits';

export const EDIT_KINDS: Record<QueueName, EditKind<QueuedEdit>> = {
  scheduleEdits,
  deviceEdits,
  accountEdits,
  checkIns: checkInEdits,
  corrections: correctionEdits,
  wishEdits,
  awayMarks,
};
