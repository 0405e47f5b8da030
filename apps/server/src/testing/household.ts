import type { Caller } from './client';
import { alarm, heater, night, WEEKDAYS } from './samples';
import type { TestServer } from './server';

const READS = [
  '/account',
  '/device',
  '/schedules',
  '/schedules/history',
  '/sessions?from=2027-01-01&to=2027-01-31&epochs=packed',
  '/points',
  '/savings',
];

/** A member who has done a little of everything. */
export async function addHousehold(server: TestServer) {
  const { member, mattress } = await server.addSleeper();
  await member.ok('PATCH', '/account', { monthlyGoal: 900 });
  await member.ok('PATCH', '/device', {
    name: '寝室',
    timeZone: 'Asia/Seoul',
    away: { from: '2027-02-01', to: '2027-02-05' },
  });
  await member.ok('PUT', '/savings/wishes/spa', { name: '温泉', points: 80, from: '2027-01-01' });
  await member.ok('PATCH', '/savings/away', { from: '2027-01-05', to: '2027-01-07', isAway: true });
  await member.ok('POST', '/schedules', alarm('06:00', { id: 'wake' }));
  await member.ok(
    'PUT',
    '/schedules/wake',
    alarm('06:30', { days: WEEKDAYS, skipHolidays: true, editId: 'edit' }),
  );
  await member.ok('POST', '/schedules', heater('22:30', { id: 'warm' }));
  await member.ok('DELETE', '/schedules/gone');
  await member.ok('POST', '/device/commands', { kind: 'stop' });
  await mattress.catchUp();
  await mattress.report({
    events: [{ id: 'rang', scheduleId: 'wake', kind: 'rang', at: '2027-01-07T21:30:00Z' }],
  });
  for (const day of ['08', '09']) await mattress.upload(night(`2027-01-${day}T23:00:00+09:00`));
  return { member, mattress };
}

/** What that member's phone sees, by path. */
export async function readHousehold(member: Caller) {
  return Object.fromEntries(
    await Promise.all(READS.map(async (path) => [path, await member.read(path)])),
  );
}
