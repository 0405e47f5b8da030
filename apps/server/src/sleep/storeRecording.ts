import type { RecordingReceipt, RecordingUpload } from '@smart-mattress/contract';
import { DAY_MS, MINUTE_MS, NIGHT_JOIN_GAP_MS } from '@smart-mattress/domain';
import { outOfBedAt, spanOf, supersedes } from '@smart-mattress/domain';
import type { Instant, Recording } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { ApiError, invalidField } from '../ApiError';
import type { Context } from '../context';
import type { MattressRow, Trx } from '../db/schema';
import { findLinkOfRecording } from '../mattresses/linkOfRecording';
import { lockMattress, updateMattress, zoneAt } from '../mattresses/queries';
import { widenSpan } from './deriveSessions';
import { countRecordings, listRecordings, upsertRecording } from './queries';
import { rescoreNights } from './rescoreNights';
import { toRecording } from './sessionRows';

const CLOCK_SLACK_MIN = 5;
const MAX_RECORDINGS_PER_DAY = 200;
/** What one mattress may store: decades of nights at once, and far more each day than it makes. */
const QUOTA = { atFirst: 10_000, perDay: 20 };

async function checkQuota(
  trx: Trx,
  mattress: MattressRow,
  ownerId: string,
  inBedAt: Instant,
  now: Instant,
): Promise<void> {
  const days = Math.max(0, Math.floor((now - mattress.registeredAt) / DAY_MS));
  if (mattress.recordingCount >= QUOTA.atFirst + days * QUOTA.perDay) {
    throw new ApiError(
      'too_many_attempts',
      'This mattress has stored all the recordings that it may for now',
      { retryAfterMs: DAY_MS },
    );
  }
  const dayStart = Math.floor(inBedAt / DAY_MS) * DAY_MS;
  if (
    (await countRecordings(trx, ownerId, dayStart, dayStart + DAY_MS - 1)) >= MAX_RECORDINGS_PER_DAY
  ) {
    throw invalidField('inBedAt', `${MAX_RECORDINGS_PER_DAY} recordings already start on that day`);
  }
}

/** Stores the recording and all that follows from it, in one transaction. */
export async function storeRecording(
  { write, now, startedAt }: Context,
  mattressId: string,
  { stages, movement, simulated, ...upload }: RecordingUpload & { simulated: boolean },
): Promise<RecordingReceipt> {
  const inBedAt = Date.parse(upload.inBedAt);
  const recording: Recording = { inBedAt, stages, movement };
  if (outOfBedAt(recording) > now() + CLOCK_SLACK_MIN * MINUTE_MS) {
    throw invalidField(
      'inBedAt',
      `the recording ends over ${CLOCK_SLACK_MIN} minutes in the future`,
    );
  }
  return write(async (trx) => {
    const mattress = (await lockMattress(trx, 'id', mattressId))!;
    const link = await findLinkOfRecording(trx, mattress, inBedAt, upload.planVersion, startedAt);
    if (!link) return { outcome: 'ownerless', uploadCount: mattress.uploadCount };

    const { ownerId } = link;
    const account = await lockAccount(trx, ownerId);
    const [stored] = await listRecordings(trx, ownerId, inBedAt, inBedAt);
    if (stored && !supersedes(recording, toRecording(stored)))
      return { outcome: 'known', uploadCount: mattress.uploadCount };
    if (!stored) await checkQuota(trx, mattress, ownerId, inBedAt, now());
    const uploadCount = mattress.uploadCount + 1;
    const recordingCount = mattress.recordingCount + Number(!stored);
    await updateMattress(trx, mattressId, { uploadCount, recordingCount });
    await upsertRecording(trx, {
      ownerId,
      inBedAt,
      mattressId,
      timeZone: await zoneAt(trx, link, inBedAt),
      simulated: Number(simulated),
      stages,
      movement: Buffer.from(movement),
    });
    await rescoreNights(trx, account, widenSpan(spanOf(recording), NIGHT_JOIN_GAP_MS), now());
    return { outcome: 'stored', uploadCount };
  });
}
