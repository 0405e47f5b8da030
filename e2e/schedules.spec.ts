import type { Locator, Page } from '@playwright/test';

import { openScreen, signIn } from './support/app';
import { expect, test as base } from './support/fixtures';

const WEEKDAYS = [1, 2, 3, 4, 5];

const test = base.extend<{ sleeper: any }>({
  async sleeper({ standIn }, use) {
    const member = await standIn.addSleeper();
    await use({
      ...member,
      async add(time: string, changes = {}) {
        const fields = { type: 'alarm', time, days: WEEKDAYS, level: 1, enabled: true, ...changes };
        expect((await standIn.call(member.token, 'POST', '/schedules', fields)).status).toBe(201);
      },
      saved: async () => (await standIn.call(member.token, 'GET', '/schedules')).body.schedules,
      held: async () => (await standIn.mattress(member.serial)).plan!.schedules,
    });
  },
});
test.use({ now: '2027-01-11T21:00:00+09:00' });

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const row = (page: Page, time: string) => button(page, new RegExp(`^${time}`));

async function openSchedules(page: Page, sleeper: any) {
  await signIn(page, sleeper);
  await openScreen(page, 'Schedules');
}

async function setTime(page: Page, time: string) {
  await page.getByRole('combobox', { name: 'Hour' }).selectOption(time.slice(0, 2));
  await page.getByRole('combobox', { name: 'Minute' }).selectOption(time.slice(3));
}

async function addAlarm(page: Page, time: string) {
  await button(page, /^Add/).click();
  await setTime(page, time);
  await button(page, 'Save').click();
}

async function swipeLeft(
  page: Page,
  target: Locator,
  by: 'touch' | 'mouse',
  distance = 200,
  end = 'touchEnd',
) {
  await target.hover();
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width - 90, box.y + box.height - 20];
  const cdp = await page.context().newCDPSession(page);
  const touch = (type: any, ...touchPoints: { x: number; y: number }[]) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  if (by === 'touch') await touch('touchStart', { x, y });
  else await page.mouse.move(x, y).then(() => page.mouse.down());
  for (let moved = 5; moved <= distance; moved += 5) {
    if (by === 'touch') await touch('touchMove', { x: x - moved, y });
    else await page.mouse.move(x - moved, y);
  }
  await (by === 'touch' ? touch(end) : page.mouse.up());
}

test('acceptance check 6: schedule while the device is offline', async ({
  page,
  standIn,
  sleeper,
}) => {
  await standIn.setOnline(sleeper.serial, false, { noticed: true });
  await openSchedules(page, sleeper);
  await expect(
    page.getByRole('main').getByText('Add an alarm or heater timer').last(),
  ).toBeVisible();
  await addAlarm(page, '06:30');
  await expect(row(page, '06:30')).toContainText(/Pending.*Weekdays.*back on Wi-Fi/);
  await expect(page.getByRole('heading', { name: 'The mattress has no alarm' })).toBeVisible();

  await standIn.setOnline(sleeper.serial, true);
  await expect(row(page, '06:30')).toContainText('Synced');
  await expect(page.getByRole('heading', { name: /^Next alarm in 9\sh/ })).toBeVisible();

  await test.step('and the mattress rings at that time', async () => {
    await standIn.setNow('2027-01-12T06:30:05+09:00');
    const { state, log } = await standIn.mattress(sleeper.serial);
    expect(state).toMatchObject({ ringing: true, heaterOn: false });
    expect(log).toMatchObject([{ kind: 'rang', at: '2027-01-11T21:30:00.000Z' }]);
    await expect(page.getByText('Your alarm is ringing')).toBeVisible();
  });
});

test('acceptance check 7: sixth alarm refused', async ({ page, sleeper }) => {
  for (const hour of [1, 2, 3, 4, 5]) await sleeper.add(`0${hour}:00`);
  await openSchedules(page, sleeper);
  await expect(page.getByText('5 of 5')).toBeVisible();
  await addAlarm(page, '06:30');
  await expect(page.getByText(/^Not saved\. The limit is 5 alarms/)).toBeVisible();

  await page.getByRole('radio', { name: 'Heater timer' }).click();
  await expect(page.getByText('Set to warm 06:00–06:30, tomorrow.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(row(page, '06:30')).toContainText('Synced');
  expect((await sleeper.saved()).filter(({ type }) => type === 'alarm')).toHaveLength(5);
});

for (const by of ['touch', 'mouse'] as const) {
  test(`acceptance check 10: delete a schedule, by ${by}`, async ({ page, sleeper }) => {
    await sleeper.add('22:30', { type: 'heater' });
    await openSchedules(page, sleeper);
    await expect(row(page, '22:30')).toContainText('Synced');
    await swipeLeft(page, row(page, '22:30'), by);
    await expect(page.getByText('The 22:30 heater timer was deleted.')).toBeVisible();
    await expect(row(page, '22:30')).toBeHidden();
    await expect(page).toHaveURL(/\/schedules$/);
    await expect.poll(sleeper.held).toEqual([]);

    await button(page, 'Undo').click();
    await expect(row(page, '22:30')).toContainText('Synced');
    expect(await sleeper.held()).toMatchObject([{ type: 'heater', time: '22:30' }]);
  });
}

test('a short swipe only reveals Delete, and a cancelled long one deletes nothing', async ({
  page,
  sleeper,
}) => {
  for (const time of ['06:30', '07:30']) await sleeper.add(time);
  await openSchedules(page, sleeper);
  await swipeLeft(page, row(page, '06:30'), 'touch', 200, 'touchCancel');
  await swipeLeft(page, row(page, '07:30'), 'touch', 110);
  await expect(button(page, 'Delete')).toHaveCount(1);
  expect(await sleeper.saved()).toHaveLength(2);
  await button(page, 'Delete').click();
  await expect.poll(sleeper.held).toMatchObject([{ time: '06:30' }]);
});

test('a time is changed from Home in two taps, and is not lost unasked', async ({
  page,
  sleeper,
}) => {
  await sleeper.add('06:30');
  await signIn(page, sleeper);
  await button(page, /^Next alarm/).click();
  await setTime(page, '07:15');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByText(/^Set for tomorrow at 07:15, in 10\sh/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Next alarm/)).toContainText(/07:15.*Synced/);

  await button(page, /^Next alarm/).click();
  await setTime(page, '09:00');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^Next alarm/)).toContainText('07:15');
});

test('an alarm can be stopped after the phone was turned with the editor open', async ({
  page,
  standIn,
}) => {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '21:30', days: [1], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await signIn(page, member);
  await page.getByRole('button', { name: /^Next alarm/ }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await page.setViewportSize({ width: 640, height: 320 });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await standIn.setNow('2027-01-11T21:30:01+09:00');
  await expect(page.getByRole('button', { name: 'Stop the alarm' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: /^Snooze/ }).click();
  await expect(page.getByText('Snoozed until 21:39')).toBeVisible();
});

test('a double tap on Save adds one alarm', async ({ page, sleeper }) => {
  await openSchedules(page, sleeper);
  await button(page, 'Add').click();
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(row(page, '07:00')).toContainText('Synced');
  await expect(page.getByText('Not saved')).toHaveCount(0);
  expect(await sleeper.saved()).toHaveLength(1);
});

test('an edit made offline survives a reload, and is sent once', async ({ page, sleeper }) => {
  await sleeper.add('08:00');
  await openSchedules(page, sleeper);
  await expect(row(page, '08:00')).toContainText('Synced');
  const api = (url: URL) => !url.pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());
  await addAlarm(page, '06:30');
  await expect(row(page, '06:30')).toContainText('Waiting on this phone');

  await page.reload();
  await expect(row(page, '06:30')).toContainText('Waiting on this phone');
  await expect(row(page, '08:00')).toBeVisible();
  await expect(page.getByRole('banner').getByText(/^Your changes are saved here/)).toBeVisible();
  await page.unroute(api);
  await expect(row(page, '06:30')).toContainText('Synced');
  expect(await sleeper.saved()).toHaveLength(2);
});

test('away dates show what they skip, and reach the mattress', async ({
  page,
  standIn,
  sleeper,
}) => {
  await sleeper.add('06:30');
  await openSchedules(page, sleeper);
  await standIn.setOnline(sleeper.serial, false, { noticed: true });
  await button(page, /^Away from home/).click();
  await page.locator('input[type=date]').first().fill('2027-01-12');
  await page.locator('input[type=date]').last().fill('2027-01-14');
  await expect(page.getByRole('dialog')).toContainText(
    /Skipped: 2 alarms.*First: Wed 13 Jan 06:30.*Last: Thu 14 Jan.*Starts again: Fri 15 Jan/,
  );
  await button(page, 'Save').click();
  await expect(button(page, 'Wed 13 Jan, Away, Alarm 06:30 (skipped)')).toBeVisible();
  await expect(page.getByText(/still ring Wednesday at 06:30.*away dates/).last()).toBeVisible();

  await standIn.setOnline(sleeper.serial, true);
  await expect(row(page, '06:30')).toContainText('Synced');
  await expect(page.getByText(/still ring/)).toHaveCount(0);
  await standIn.setNow('2027-01-15T09:00:00+09:00');
  const { log } = await standIn.mattress(sleeper.serial);
  expect(log.map(({ at }) => at)).toEqual(['2027-01-11T21:30:00.000Z', '2027-01-14T21:30:00.000Z']);
});
