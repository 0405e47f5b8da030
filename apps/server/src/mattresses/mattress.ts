import { randomInt } from 'node:crypto';

import { deviceState, type HeldPlan, type RefusedItem } from '@smart-mattress/contract';
import type { AwayRange } from '@smart-mattress/domain';

import { ApiError } from '../ApiError';
import type { LinkColumns, MattressRow } from '../db/schema';

export type LinkedMattress = MattressRow & LinkColumns;

/** What the controller last said of the current link's plan. */
export interface PlanReport {
  held: HeldPlan | null;
  refused: RefusedItem[];
}

export function reportOf({ report }: Pick<MattressRow, 'report'>): PlanReport {
  return JSON.parse(report);
}

export const NOTHING_REPORTED: PlanReport = { held: null, refused: [] };
export const EMPTY_REPORT = JSON.stringify(NOTHING_REPORTED);

const AT_REST = deviceState.parse({
  motionProgram: 'none',
  intensity: 1,
  heaterOn: false,
  heaterLevel: 1,
});

type OfLink = Pick<MattressRow, 'linkId'>;
type Linked<Row> = Row & Pick<LinkColumns, keyof Row & keyof LinkColumns>;

export function isLinked<Row extends OfLink>(mattress: Row): mattress is Linked<Row> {
  return mattress.linkId !== null;
}

function noMattressError(): ApiError {
  return new ApiError('no_mattress', 'The mattress is not linked to this account');
}

/** With `linkId`, the mattress must still be on that link. */
export function requireLinked<Row extends OfLink>(
  mattress: Row | undefined,
  linkId?: string,
): Linked<Row> {
  if (mattress && isLinked(mattress) && (linkId ?? mattress.linkId) === mattress.linkId)
    return mattress;
  throw noMattressError();
}

export function awayOf({
  awayFrom,
  awayTo,
}: Pick<MattressRow, 'awayFrom' | 'awayTo'>): AwayRange | null {
  return awayFrom && awayTo ? { from: awayFrom, to: awayTo } : null;
}

/** The columns of a mattress with no owner, with a fresh pairing code. */
export function ownerlessColumns(): Pick<
  MattressRow,
  keyof LinkColumns | 'awayFrom' | 'awayTo' | 'report' | 'state' | 'pairingCode'
> {
  return {
    ownerId: null,
    linkId: null,
    linkedAt: null,
    name: null,
    timeZone: null,
    awayFrom: null,
    awayTo: null,
    report: EMPTY_REPORT,
    state: JSON.stringify(AT_REST),
    pairingCode: String(randomInt(1_000_000)).padStart(6, '0'),
  };
}

/** The plan that an unlinked mattress still runs, because a restore has lost its link. */
export function lostPlanOf(mattress: MattressRow): HeldPlan | null {
  return isLinked(mattress) ? null : reportOf(mattress).held;
}
