import type { CoachComment, PushToken } from '@smart-mattress/contract';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Flag } from './columns';

/** A night's scored session, as it was when its comment was asked for. */
export interface CommentSubject {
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
  /** Its report has been announced, and it waits for a call to the model to come free. */
  isQueued: Flag;
}

export interface CommentRow
  extends CommentSubject, Pick<CoachComment, 'text' | 'summary' | 'tone' | 'locale' | 'source'> {
  /** Of the outline that its words were made from. Null for a comment from format 2. */
  outlineDigest: string | null;
  /** A night or a rating that it may rest on has changed since it was written. */
  needsCheck: Flag;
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
