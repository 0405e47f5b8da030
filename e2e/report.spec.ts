import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { readNightFile } from '@smart-mattress/mattress';

import { nightFromTotals, standardNight } from '../testing/nights';
import type { StandIn } from '../testing/standIn';
import { openScreen, signIn, tapGraphUntil } from './support/app';
import { expect, test } from './support/fixtures';

type Night = ReturnType<typeof standardNight>;

const at = (dayAndTime: string) => `2027-01-${dayAndTime}:00+09:00`;
const night = (
  start: string,
  inBedMin: number,
  asleepMin: number,
  deepMin: number,
  onsetMin = 10,
) => nightFromTotals(at(start), { inBedMin, asleepMin, deepMin, onsetMin });

/** Home stays mounted behind the report, so everything is looked for in the open screen. */
function viewOf(page: Page) {
  const main = page.getByRole('main');
  return {
    main,
    graphs: main.getByRole('img', { name: /^Stage and movement graphs/ }),
    ring: (score: number) => main.getByRole('img', { name: `Sleep score ${score} out of 100` }),
    tab: (name: string | RegExp) => main.getByRole('tab', { name, exact: true }),
    button: (name: string | RegExp) => main.getByRole('button', { name }),
    shows: (text: string | RegExp) => expect(main).toContainText(text),
  };
}

async function openReport(page: Page, standIn: StandIn, nights: Night[], timeZone?: string) {
  const member = await standIn.addSleeper({ timeZone });
  for (const one of nights) await standIn.upload(member.serial, one);
  await signIn(page, member);
  await openScreen(page, 'Sleep report');
  return { ...viewOf(page), upload: (one: Night) => standIn.upload(member.serial, one) };
}

async function drag(page: Page, from: { x: number; y: number }, dx: number, dy: number) {
  const touch = await page.context().newCDPSession(page);
  const point = (share: number) => [{ x: from.x + dx * share, y: from.y + dy * share }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: point(0) });
  for (let step = 1; step <= 20; step++) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: point(step / 20),
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 8: score and points', async ({ page, standIn }) => {
  const thrice = [standardNight(), standardNight(), standardNight()];
  const { main, ring, button, tab } = await openReport(page, standIn, thrice);
  await expect(ring(95)).toBeVisible();
  await expect(main.getByRole('link', { name: '+45 points saved' })).toBeVisible();
  await expect(tab('23:00–07:00')).toBeHidden();
  await button('How 95 adds up').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Asleep while in bed45.0 of 50.*Deep sleep share30.0 of 30.*Falling asleep20.0 of 20.*= 22.2, which counts as 20/,
  );
});

test('acceptance check 9: short session, in the report', async ({ page, standIn }) => {
  const { main, shows } = await openReport(page, standIn, [night('10T23:00', 45, 40, 10, 5)]);
  await shows('Under 1 h in bed, so it has no score and earns no points.');
  await expect(main.getByRole('img', { name: 'No sleep score' })).toBeVisible();
  await expect(main).not.toContainText(/points? saved/);
});

test('a finger drags a handle past the reading, and the night is scored anew', async ({
  page,
  standIn,
}) => {
  const { main, shows, button, ring } = await openReport(page, standIn, [
    night('10T22:00', 60, 0, 0, 60),
    standardNight(),
  ]);
  await button('Correct this sleep').click();
  const { x, y, width } = (await main
    .getByRole('img', { name: /^Stages/ })
    .locator('svg')
    .first()
    .boundingBox())!;
  await drag(page, { x: x + 7, y: y + 60 }, (width - 14) / 9, 4);
  await shows(/From 23:00Until 07:00.*Score70 → 95Points20 → 45/);
  await button('Save').click();
  await expect(ring(95)).toBeVisible();
  await expect(main.getByText('not yet sent')).toBeHidden();
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(ring(70)).toBeVisible();
});

test('an older night is never last night, and late nights leave Home on the newest', async ({
  page,
  standIn,
}) => {
  const { shows, tab, upload, button, ring } = await openReport(page, standIn, [
    night('08T23:00', 480, 408, 102),
  ]);
  await shows('No data for last night');
  for (const day of ['05', '06', '07']) await upload(standardNight(at(`${day}T23:00`)));
  await expect(tab(/95 out of 100/)).toHaveCount(3);
  await openScreen(page, 'Home');
  await expect(page.getByRole('heading', { name: 'No data for last night' })).toBeVisible();

  // The same link opens its night each time, wherever the report was left.
  for (let visit = 0; visit < 2; visit++) {
    await button(/8–9 Jan.*\+43 points saved/).click();
    await expect(button('Night: 8–9 Jan')).toBeVisible();
    await button('Previous night').click();
    await expect(ring(95)).toBeVisible();
    await openScreen(page, 'Home');
  }
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await expect(button('Night: Last night')).toBeVisible();
});

test('walking back through nights shows no skeleton, and the coach leads back to the same night', async ({
  page,
  standIn,
}) => {
  const member = await standIn.addSleeper();
  await standIn.addNights(member.serial, 12);
  await signIn(page, member);
  await openScreen(page, 'Sleep report');
  const { main, graphs, button, shows } = viewOf(page);
  await expect(graphs).toBeVisible();
  await shows('Simulated night');
  await main.evaluate((screen: any) => {
    const look = () =>
      (screen.dataset.flashed ||= screen.querySelector('[aria-label=Loading]') ? 'yes' : '');
    new (globalThis as any).MutationObserver(look).observe(screen, {
      childList: true,
      subtree: true,
    });
  });
  for (let step = 0; step < 8; step++) await button('Previous night').click();
  await expect(button('Night: 2–3 Jan')).toBeVisible();
  await expect(main).toHaveAttribute('data-flashed', '');

  await button('From your coach').click();
  await expect(page).toHaveURL(/coach\?night=2027-01-02/);
  await page.goBack();
  await expect(button('Night: 2–3 Jan')).toBeVisible();
});

test('a finger scrubs sideways and scrolls downwards', async ({ page, standIn }) => {
  const { graphs, shows, main } = await openReport(page, standIn, [standardNight()]);
  const { x, y, width } = (await graphs.boundingBox())!;
  const start = { x: x + 100, y: y + 120 };
  await drag(page, start, width - 70, 12);
  await shows('06:59 · Awake · movement 40');
  expect((await graphs.boundingBox())!.y).toBe(y);
  await expect(page.getByRole('navigation', { includeHidden: true })).not.toBeInViewport();

  await drag(page, start, 0, -200);
  await expect.poll(async () => (await graphs.boundingBox())!.y).toBeLessThan(y - 100);
  await expect(main.getByText('06:59 · Awake')).toBeAttached();
});

test('trends keep a gap for a missing night, compare periods, and fetch no epochs', async ({
  page,
  standIn,
}) => {
  const { main, tab, shows, button, graphs, ring } = await openReport(page, standIn, [
    night('04T23:00', 500, 300, 75),
    night('06T23:00', 500, 400, 100),
    standardNight('2026-12-30T23:00:00+09:00'),
    standardNight('2026-11-10T22:00:00+09:00'),
  ]);
  await shows('No data for last night');
  const fetched: string[] = [];
  page.on('request', (request) => request.url().includes('epochs=') && fetched.push(request.url()));

  await tab('Week').click();
  await shows(/Average score 85.*The average is 10 lower than the week before/);
  const trend = main.getByRole('img', { name: /^Score trend/ });
  await expect(trend).toContainText('MonTueWedThuFriSatSun8090');
  await expect(trend.getByTestId('score-line')).toHaveAttribute('d', /^M[^LM]+M[^LM]+$/);
  // The scores stand above the plot, so the line cannot cross one however low it goes.
  const [label, topLevel] = await Promise.all(
    [trend.getByText('80').last(), trend.getByText('100')].map((text) => text.boundingBox()),
  );
  expect(label!.y + label!.height).toBeLessThan(topLevel!.y);
  const { x, y } = (await trend.getByText('Wed').boundingBox())!;
  await tapGraphUntil(ring(90), () => page.touchscreen.tap(x + 10, y - 60));

  await page.goBack();
  await tab('Month').click();
  await button('Previous month').click();
  await button('Previous month').click();
  await shows('November 2026');
  await expect(button('Previous month')).toBeDisabled();
  expect(fetched).toEqual([]);
  await button('Tue 10 Nov').click();
  await expect(graphs).toHaveAccessibleName(/22:00–06:00/);
  expect(fetched).toHaveLength(1);
});

test.describe('on a phone in Los Angeles with a Japanese-era calendar', () => {
  test.use({
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US-u-ca-japanese',
    now: at('13T13:00'),
  });

  test('11 January is picked as 11 January, and a repeated hour is marked', async ({
    page,
    standIn,
  }) => {
    const totals = { inBedMin: 540, asleepMin: 500, deepMin: 100, onsetMin: 10 };
    const nights = [
      nightFromTotals('2026-10-31T23:00:00-04:00', totals),
      standardNight('2027-01-11T22:15:00-05:00'),
    ];
    const { main, graphs, shows, button } = await openReport(
      page,
      standIn,
      nights,
      'America/New_York',
    );
    const picker = main.locator('input[type=date]');
    await picker.fill('2026-10-31');
    await shows('At the dashed line the clocks went from 02:00 to 01:00.');
    await shows('Time in bed9 h');
    await expect(graphs).toHaveAccessibleName(/23:00–07:00/);
    await expect(graphs).toContainText('00:0001:0003:0005:00');
    await shows('(America/New_York)');
    await picker.fill('2027-01-11');
    await expect(button(/^Night: .*11–12 Jan/)).toBeVisible();
    await expect(graphs).toHaveAccessibleName(/22:15–06:15/);
  });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('an unlinked member downloads every session as CSV', async ({ page, standIn }) => {
    const member = await standIn.addSleeper({ locale: 'ja' });
    await standIn.upload(member.serial, { ...standardNight(), movement: Array(960).fill(0) });
    await standIn.upload(member.serial, night('02T14:00', 45, 40, 10, 5));
    await signIn(page, member);
    await standIn.call(member.token, 'DELETE', '/device');
    await page.getByRole('button', { name: /レポートを/ }).click();
    await expect(page.getByRole('button', { name: '95点の内訳' })).toBeVisible();
    await expect(page.getByRole('main').getByRole('link')).toHaveCount(0);
    await expect(page.getByText('体動の記録はありません')).toBeVisible();

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /CSV/ }).click();
    expect(readFileSync(await (await download).path(), 'utf8').split('\r\n')).toEqual([
      expect.stringMatching(/^\ufeff日付,睡眠時間の合計（分）,目覚めの気分（1〜5）,種類,就寝,/),
      expect.stringMatching(
        /^2027-01-01,40,,仮眠,2027-01-02 14:00,2027-01-02 14:45,Asia\/Tokyo,,,45,40,/,
      ),
      expect.stringMatching(
        /^2027-01-10,432,,睡眠,2027-01-10 23:00,2027-01-11 07:00,Asia\/Tokyo,95,45,480,432,10,108,324,48,0,/,
      ),
      '',
    ]);
  });
});

const { NIGHTS_DIR } = process.env;
if (NIGHTS_DIR) {
  test('a real night from the laboratory is drawn and scored', async ({ page, standIn }) => {
    const { stages, movement } = readNightFile(join(NIGHTS_DIR, 'walch-5383425.json'));
    const real = { inBedAt: at('10T23:05'), stages, movement: [...movement] };
    const { graphs, ring, shows } = await openReport(page, standIn, [real]);
    for (const lane of ['awake', 'light', 'deep', 'movement']) {
      await expect(graphs.getByTestId(`lane-${lane}`)).toBeVisible();
    }
    await shows(/Time asleep7\sh 48\smin.*Time in bed8\sh 8\smin/);
    await expect(ring(97)).toBeVisible();
    await shows('+47 points saved');
  });
}
