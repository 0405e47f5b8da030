import { DAY_MS, toIso } from '@smart-mattress/domain';

import type { Caller } from './client';
import { recordingOf } from './samples';

/** Five minutes of sleep: the least that is a session, and the most that may end in the future. */
export function dozeFromNow() {
  return recordingOf(Date.now(), 'l'.repeat(10));
}

export async function countRecentSessions(member: Caller) {
  const [from, to] = [-3, 1].map((days) => toIso(Date.now() + days * DAY_MS).slice(0, 10));
  return (await member.read(`/sessions?from=${from}&to=${to}&epochs=none`)).sessions.length;
}
