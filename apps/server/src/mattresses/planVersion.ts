import type { MattressRow, PlanChangeRow } from '../db/schema';

/**
 * What a plan's version says besides the digest of its content. A controller hands the version back
 * as it got it, so a restored server can tell from it what has happened since the backup.
 */
export interface PlanOrigin extends Pick<MattressRow, 'linkId' | 'linkCount'> {
  /** The last change that the plan includes. Both are 0 before the link's first. */
  lastChange: Pick<PlanChangeRow, 'seq' | 'at'>;
}

/** Versions from the first release end after the digest. */
const VERSION = /^([\w-]{1,100}):(?:\w+:(\d{1,9}):(\d{1,9}):(\d{1,14})$)?/;

export function formatPlanVersion(
  { linkId, linkCount, lastChange }: PlanOrigin,
  digest: string,
): string {
  return [linkId ?? 'unlinked', digest, linkCount, lastChange.seq, lastChange.at].join(':');
}

export function parsePlanVersion(version = ''): PlanOrigin {
  const [, link = 'unlinked', linkCount = 0, seq = 0, at = 0] = VERSION.exec(version) ?? [];
  return {
    linkId: link === 'unlinked' ? null : link,
    linkCount: Number(linkCount),
    lastChange: { seq: Number(seq), at: Number(at) },
  };
}

/** Whether the plan was given after a link, or an unlink, that the database does not have. */
export function followsLostLinkChange(plan: PlanOrigin, mattress: MattressRow): boolean {
  if (plan.linkCount !== mattress.linkCount) return plan.linkCount > mattress.linkCount;
  return mattress.linkId !== null && plan.linkId !== mattress.linkId;
}
