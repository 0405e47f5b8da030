import type { CoachComment, PushToken } from '@smart-mattress/contract';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Json } from './columns';

/** A night's scored session, as it was when its comment was asked for. */
interface CommentSubject {
  ownerId: string;
  nightOf: LocalDate;
  sessionId: string;
  sessionDigest: string;
}

export interface CommentJobRow extends CommentSubject {
  /** When the session closed, or arrived if that was later. */
  readyAt: Instant;
  /** When to take the job: at first `readyAt`, then the end of a lease or of a pause. */
  dueAt: Instant;
  /** Calls made to the model. */
  attempts: number;
  /** Names the call that holds the lease. */
  claim: string | null;
}

export interface CommentRow
  extends CommentSubject, Pick<CoachComment, 'text' | 'summary' | 'tone' | 'locale' | 'source'> {
  /** What it spoke of, so that the nights beside it can speak of something else. */
  topics: Json;
  createdAt: Instant;
}

export interface PushTokenRow extends PushToken {
  signInHash: string;
  /** The night whose notification this phone has yet to collect. */
  waitingNight: LocalDate | null;
  waitingUntil: Instant | null;
}

export interface CoachTables {
  checkIns: { ownerId: string; date: LocalDate; rating: number };
  commentJobs: CommentJobRow;
  comments: CommentRow;
  notifiedNights: { ownerId: string; nightOf: LocalDate };
  pushTokens: PushTokenRow;
}
