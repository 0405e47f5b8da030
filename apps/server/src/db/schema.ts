import type {
  CoachComment,
  PushToken,
  CommandAction,
  Locale,
  ScheduleEvent,
  Topic,
} from '@smart-mattress/contract';
import type { Instant, LocalDate, ScheduleType } from '@smart-mattress/domain';
import type { Kysely, Transaction } from 'kysely';

/** SQLite has no boolean, so both databases store 0 or 1. */
type Flag = number;
/** Stored as text and never queried. */
type Json = string;

export interface AccountRow {
  id: string;
  email: string;
  /** Null until the back office sets a password. */
  passwordHash: string | null;
  displayName: string;
  membershipActive: Flag;
  locale: Locale;
  createdAt: Instant;
  /** The sum of the points entries, moved in the same transaction as they are. */
  balance: number;
  /** The last number given out to `nightChanges`. */
  nightSeq: number;
}

/** The settings of the current link. All are null while the mattress has no owner. */
export interface LinkColumns {
  ownerId: string;
  linkId: string;
  linkedAt: Instant;
  name: string;
  timeZone: string;
}

export type MattressRow = { [Column in keyof LinkColumns]: LinkColumns[Column] | null } & {
  id: string;
  serial: string;
  secretHash: string;
  registeredAt: Instant;
  pairingCode: string | null;
  awayFrom: LocalDate | null;
  awayTo: LocalDate | null;
  firmware: string;
  lastSeenAt: Instant | null;
  seq: number;
  state: Json;
  /** What the controller holds and refuses of the current link's plan. */
  report: Json;
  recordingCount: number;
};

export interface LinkRow {
  id: string;
  mattressId: string;
  /** 0 for the mattress's first link. */
  ordinal: number;
  ownerId: string;
  /** The zone at link time; `zoneChanges` has the later ones. */
  timeZone: string;
  linkedAt: Instant;
  unlinkedAt: Instant | null;
}

export interface ScheduleRow {
  ownerId: string;
  id: string;
  type: ScheduleType;
  /** The schedule as it stands in the plan, with its revision. */
  item: Json;
  updatedAt: Instant;
}

export interface CommandRow {
  id: string;
  linkId: string;
  /** Delivery order, which the clock cannot give within one millisecond. */
  ordinal: number;
  kind: CommandAction['kind'];
  payload: Json;
  /** A command still `sent` or `received` at `expiresAt` has timed out. */
  progress: 'sent' | 'received' | 'acked' | 'failed';
  sentAt: Instant;
  expiresAt: Instant;
  ackedAt: Instant | null;
}

export interface RecordingRow {
  ownerId: string;
  inBedAt: Instant;
  mattressId: string;
  timeZone: string;
  simulated: Flag;
  stages: string;
  /** One byte per epoch. */
  movement: Buffer;
}

export interface SessionRow extends RecordingRow {
  id: string;
  nightOf: LocalDate;
  outOfBedAt: Instant;
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  onsetMin: number;
  missingMin: number;
  awakenings: number;
  cycleBounds: Json;
  utcOffsets: Json;
  digest: string;
}

export interface PointsEntryRow {
  ownerId: string;
  nightOf: LocalDate;
  id: string;
  sessionId: string;
  score: number;
  points: number;
  replacedShorter: Flag;
  createdAt: Instant;
}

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

export interface Schema {
  migrations: { name: string };
  accounts: AccountRow;
  tokens: { hash: string; accountId: string; lastUsedAt: Instant };
  /** A goal holds from its month (`YYYY-MM`) until the next row's. */
  monthlyGoals: { ownerId: string; month: string; points: number | null };
  topicVersions: { ownerId: string } & Record<Topic, number>;
  failedAttempts: { key: string; count: number; expiresAt: Instant };
  /** A digest of an email and an address from which it has signed in. */
  knownAddresses: { key: string; expiresAt: Instant };
  mattresses: MattressRow;
  links: LinkRow;
  zoneChanges: { linkId: string; since: Instant; timeZone: string };
  /** Past and current ranges. One covers the nights from `fromDate` up to, not with, `toDate`. */
  awayRanges: { ownerId: string; fromDate: LocalDate; toDate: LocalDate };
  schedules: ScheduleRow;
  /** `type` is null for an id that was deleted before it was created. */
  deletedSchedules: { ownerId: string; id: string; linkId: string; type: ScheduleType | null };
  scheduleEdits: { ownerId: string; scheduleId: string; editId: string };
  scheduleEvents: Omit<ScheduleEvent, 'at'> & { linkId: string; type: ScheduleType; at: Instant };
  commands: CommandRow;
  recordings: RecordingRow;
  sessions: SessionRow;
  pointsEntries: PointsEntryRow;
  nightChanges: { ownerId: string; nightOf: LocalDate; seq: number };
  checkIns: { ownerId: string; date: LocalDate; rating: number };
  commentJobs: CommentJobRow;
  comments: CommentRow;
  notifiedNights: { ownerId: string; nightOf: LocalDate };
  pushTokens: PushTokenRow;
}

export type Db = Kysely<Schema>;
export type Trx = Transaction<Schema>;
