import type { Instant } from '@smart-mattress/domain';

import { ApiError } from '../ApiError';
import type { Db, LinkRow, MattressRow } from '../db/schema';
import { lostPlanOf } from './mattress';
import { mayBeRestored } from './mayBeRestored';
import { followsLostLinkChange, parsePlanVersion } from './planVersion';
import { listLinks } from './queries';

/** From when recordings are the link's. `previous` is the mattress's link before it. */
function startOf(link: LinkRow, previous: LinkRow | undefined): Instant {
  if (link.ordinal === 0 && link.unlinkedAt === null) return -Infinity;
  const isSameOwner = previous?.ownerId === link.ownerId && !previous.isReleased;
  return isSameOwner ? previous.unlinkedAt! : link.linkedAt;
}

/** A link that a restore had brought back overlaps the one after it, which then counts. */
function linkAt(links: LinkRow[], instant: Instant): LinkRow | undefined {
  return links.findLast((link) => {
    const previous = links.find(({ ordinal }) => ordinal === link.ordinal - 1);
    return startOf(link, previous) <= instant && instant < (link.unlinkedAt ?? Infinity);
  });
}

/**
 * The link whose owner gets a recording; undefined when nobody does. Throws when that cannot be
 * told yet, so that the controller keeps it.
 */
export async function findLinkOfRecording(
  db: Db,
  mattress: MattressRow,
  inBedAt: Instant,
  planVersion: string | undefined,
  serverStartedAt: Instant,
): Promise<LinkRow | undefined> {
  const plan = parsePlanVersion(planVersion);
  const isOfLostLink = planVersion
    ? followsLostLinkChange(plan, mattress)
    : mayBeRestored(mattress, serverStartedAt) && inBedAt > (mattress.lastSeenAt ?? 0);
  if (mattress.linkCount === 0 || isOfLostLink || lostPlanOf(mattress))
    throw new ApiError('not_linked', 'The owner of this recording is not known yet');

  const links = await listLinks(db, mattress.id);
  const link = linkAt(links, inBedAt);
  if (!link) return undefined;
  if (links.some(({ ordinal, isReleased }) => isReleased && ordinal >= link.ordinal))
    return undefined;
  // The controller's clock may be wrong, but the plan that it held cannot be.
  const fitsPlan = plan.linkId
    ? links.some(({ id, ownerId }) => id === plan.linkId && ownerId === link.ownerId)
    : link.ordinal >= plan.linkCount;
  return fitsPlan ? link : undefined;
}
