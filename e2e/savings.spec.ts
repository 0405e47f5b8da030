import type { Page } from '@playwright/test';

import { nightFromTotals, standardNight } from '../testing/nights';
import { openScreen, signIn, tapGraphUntil } from './support/app';
import { expect, test } from './support/fixtures';

const TITLE = 'Sleep savings';
const EMPTY = 'Earn points from your first scored night';

const evening = (date: string) => `${date}T23:00:00+09:00`;
const savings = (page: Page) => page.getByTestId('savings');
const balance = (page: Page) => page.getByTestId('savings-balance');
const entries = (page: Page) => page.getByTestId(/^entry-/);

const scrollBy = (page: Page, screens: number) =>
  page.getByTestId('savings-list').evaluate((list, by) => {
    const scroller = [list, ...list.querySelectorAll('*')].find((element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY),
    )!;
    scroller.scrollTop += by * scroller.clientHeight;
  }, screens);

/** The nights on screen from top to bottom, and the tallest stretch of the list with no row. */
const linesInView = (page: Page) =>
  page.getByTestId('savings-list').evaluate((list) => {
    const frame = list.getBoundingClientRect();
    const rows = [...list.querySelectorAll('[data-testid^=entry-], [data-testid^=subtotal-]')]
      .map((row) => ({ row, box: row.getBoundingClientRect() }))
      .filter(({ row, box }) => row.textContent && box.bottom > frame.top && box.top < frame.bottom)
      .sort((a, b) => a.box.top - b.box.top);
    const bottoms = [frame.top, ...rows.map(({ box }) => box.bottom)];
    const tops = [...rows.map(({ box }) => box.top), frame.bottom];
    return {
      blank: Math.max(...tops.map((top, index) => top - bottoms[index]!)),
      nights: rows.flatMap(({ row }) => row.getAttribute('data-testid')!.split('entry-')[1] ?? []),
    };
  });

test('acceptance check 8: score and points, on Savings', async ({ page, standIn }) => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  await signIn(page, member);
  await openScreen(page, TITLE);

  await expect(balance(page)).toHaveText('45');
  await expect(savings(page)).toContainText('+45 last night');
  await expect(savings(page)).toContainText('Each score point above 50 is saved');
  await expect(entries(page)).toHaveText([/10–11 Jan\s*Score 95 · New\s*\+45/]);
  await entries(page).click();
  await expect(page).toHaveURL(/\/report\?night=2027-01-10$/);
});

test('acceptance check 9: short session', async ({ page, standIn }) => {
  const member = await standIn.addSleeper();
  const totals = { inBedMin: 45, asleepMin: 40, deepMin: 10, onsetMin: 5 };
  await standIn.upload(member.serial, nightFromTotals(evening('2027-01-10'), totals));
  await signIn(page, member);
  await openScreen(page, TITLE);

  await expect(savings(page)).toContainText(/45\smin in bed was too short to score/);
  await expect(savings(page).getByText(EMPTY)).toBeVisible();
  await expect(entries(page)).toHaveCount(0);
  await expect(savings(page)).not.toContainText(/Score \d/);
});

test('a tap on a star opens its night, and Back returns to that sky', async ({ page, standIn }) => {
  const member = await standIn.addSleeper();
  await standIn.addNights(member.serial, 110);
  await standIn.call(member.token, 'PUT', '/savings/wishes/tea', { name: 'Tea', points: 500 });
  await signIn(page, member);
  await openScreen(page, TITLE);
  const history = await page.getByRole('heading', { name: 'History' }).boundingBox();
  expect(history!.y).toBeLessThan(1.5 * page.viewportSize()!.height);

  await page.getByRole('button', { name: 'Nov', exact: true }).click();
  const november = page.getByTestId('sky-2026-11').getByRole('img').first();
  await expect(november).toBeInViewport({ ratio: 0.95 });
  await tapGraphUntil(page.getByRole('heading', { name: 'Sleep report' }), async () => {
    const { x, y, width } = (await november.locator('circle').nth(16).boundingBox())!;
    await page.touchscreen.tap(x + width / 2 + 3, y + width / 2 - 3);
  });
  await expect(page).toHaveURL(/\/report\?night=2026-11-17$/);
  await page.goBack();
  await expect(november).toBeInViewport({ ratio: 0.95 });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/savings$/);
});

test('a long history scrolls to its end offline, though never opened online', async ({
  page,
  standIn,
}) => {
  const member = await standIn.addSleeper();
  const nights = await standIn.addNights(member.serial, 300);
  const { body } = await standIn.call(member.token, 'GET', '/points');
  await signIn(page, member);
  await expect(page.getByText(/^You slept/)).toBeVisible();

  await page.context().setOffline(true);
  await openScreen(page, TITLE);
  await expect(balance(page)).toHaveText(body.balance.toLocaleString('en-US'));
  await expect(savings(page)).toContainText(/Updated today at 09:0\d/);

  const seen = new Set<string>();
  await entries(page)
    .first()
    .evaluate((row) => row.scrollIntoView());
  while (!seen.has(nights.at(-1)!)) {
    await expect(async () => {
      const view = await linesInView(page);
      expect(view.blank).toBeLessThan(48);
      view.nights.forEach((night) => seen.add(night));
    }).toPass({ intervals: [20], timeout: 20_000 });
    await scrollBy(page, 0.9);
  }
  expect([...seen]).toEqual(nights);

  // Hidden, the list must not take its rows for empty and draw them all.
  await openScreen(page, 'Control');
  await openScreen(page, 'Settings');
  expect(await page.locator('[data-testid^="entry-"]').count()).toBeLessThan(60);
});
