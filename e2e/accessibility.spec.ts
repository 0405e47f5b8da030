import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { signIn, submitSignIn } from './support/app';
import { expect, test } from './support/fixtures';
import { restartAt } from './support/restart';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const TAP_SIZE = 48;
/** Where to keep a picture of each state. With it, every pairing of language and scheme is walked. */
const { SCREENSHOT_DIR } = process.env;

/** Each screen, and words that show once it has its data, in English or Japanese. */
const SCREENS = {
  '': /From your coach|コーチから/,
  schedules: /06:30/,
  schedule: /^(Save|保存)/,
  report: /adds up|内訳/,
  savings: /^(History|履歴)$/,
  control: /Stopped|停止中/,
  coach: /10–11 Jan|1月10/,
  settings: /Asia\/Tokyo/,
};

const EMPTY_SCREENS = {
  '': /first report|最初のレポート/,
  schedules: /keeps them itself|本体に保存/,
  report: /first report|最初のレポート/,
  savings: /first scored night|最初の夜から/,
  coach: /No comments yet|まだありません/,
};

function findFaults(tapSize) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controls = [
    ...document.querySelectorAll(`input, select, [role=${roles.join('], [role=')}]`),
  ];
  const small = controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (control.closest('[aria-hidden=true]') || width === 0) return [];
    const fits = Math.min(width, height) >= tapSize - 0.5;
    return fits ? [] : `${width}x${height}: ${control.ariaLabel ?? control.textContent}`;
  });
  const clipped = [...document.querySelectorAll('main [dir=auto]')]
    .filter((text) => !text.closest('[aria-hidden=true]'))
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 0.5)
    .map((text) => `off screen: ${text.textContent}`);
  return (window as any).axe
    .run()
    .then(({ violations }) => [
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
      ),
      ...small,
      ...clipped,
    ]);
}

async function expectAccessible(page: Page, name: string) {
  await page.evaluate(AXE);
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map((a) => a.finished)));
  expect.soft(await page.evaluate(findFaults, TAP_SIZE), name).toEqual([]);
  if (SCREENSHOT_DIR) {
    const variant = test.info().titlePath[1]!;
    await page.screenshot({
      path: join(SCREENSHOT_DIR, `${variant} ${name}.png`.replace(/[^\w.]+/g, '-')),
    });
  }
}

const VARIANTS = [
  ['light', 'en', 320],
  ['dark', 'ja', 390],
  ['light', 'ja', 320],
  ['dark', 'en', 820],
] as const;

/** Each sheet: its screen, and the button that opens it. */
const SHEETS = [
  ['report', /Falling asleep|^寝つき/],
  ['schedules', /^(Away from home|不在期間)/],
  ['savings', /^(Set a goal|目標を決める)/],
  ['savings', /^(Longest|最長記録)/],
  ['savings', /milestone|達成記録/i],
  ['settings', /^(Name|名前)/],
  ['settings', /^(Unlink|マットレスの連携を解除)/],
] as const;

for (const [colorScheme, locale, width] of VARIANTS.slice(0, SCREENSHOT_DIR ? undefined : 2)) {
  test.describe(`${colorScheme}, ${locale}, ${width} px`, () => {
    test.use({ colorScheme, locale, viewport: { width, height: 1600 }, reducedMotion: 'reduce' });
    test.slow();

    test('a new member’s screens are accessible', async ({ page, standIn }) => {
      const member = await standIn.addMember({ membershipActive: false });
      await page.goto('/app/');
      await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
      await expect(page.getByRole('alert')).toHaveCount(2);
      await expectAccessible(page, 'sign-in');
      await submitSignIn(page, member);
      const recheck = page.getByRole('button', { name: /Recheck|再確認/ });
      await expect(recheck).toBeVisible();
      await expectAccessible(page, 'membership');
      await standIn.updateMember(member.email, { membershipActive: true });
      await recheck.click();
      await expect(page.getByRole('textbox')).toHaveCount(2);
      await expectAccessible(page, 'link');

      await standIn.call(member.token, 'POST', '/devices/claim', await standIn.addMattress());
      await expect(page.getByRole('button', { name: /^(Control|操作)$/ })).toBeVisible();
      for (const [route, words] of Object.entries(EMPTY_SCREENS)) {
        await restartAt(page, route);
        await expect(page.getByRole('main').getByText(words)).toBeVisible();
        await expectAccessible(page, `empty /${route}`);
      }
    });

    test('the screens in the drawer are accessible, with no warning', async ({ page, standIn }) => {
      const warnings: string[] = [];
      page.on('console', (line) => line.type() === 'warning' && warnings.push(line.text()));
      const member = await standIn.addSleeper({ locale });
      await standIn.addNights(member.serial, SCREENSHOT_DIR ? 365 : 45);
      for (const type of ['alarm', 'heater']) {
        const schedule = { type, time: '06:30', days: [1, 2, 3, 4, 5], level: 2, enabled: true };
        await standIn.call(member.token, 'POST', '/schedules', schedule);
      }
      await signIn(page, member);
      for (const [route, words] of Object.entries(SCREENS)) {
        await restartAt(page, route);
        await expect(page.getByRole('main').getByText(words).first()).toBeVisible();
        await expectAccessible(page, `/${route}`);
        for (const [index, [screen, name]] of SHEETS.entries()) {
          if (screen !== route) continue;
          await page.getByRole('button', { name }).click();
          await expect(page.getByRole('dialog')).toBeVisible();
          await expectAccessible(page, `/${route}, sheet ${index}`);
          await page.keyboard.press('Escape');
          await expect(page.getByRole('dialog')).toBeHidden();
        }
      }

      await restartAt(page, 'report');
      for (const period of [1, 2]) {
        await page.getByRole('tab').nth(period).click();
        await expect(page.getByText(/Nightly averages|1日あたりの平均/).first()).toBeVisible();
        await expectAccessible(page, `report, tab ${period}`);
      }
      await page.getByRole('button', { name: /Open the menu|メニューを開く/ }).click();
      await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
      await expectAccessible(page, 'drawer');

      await restartAt(page, 'schedules');
      await standIn.setNow('2027-01-12T06:30:01+09:00');
      await expect(
        page.getByRole('button', { name: /Stop the alarm|アラームを止める/ }),
      ).toBeVisible();
      await expectAccessible(page, 'ringing');
      await page
        .getByRole('button', { name: /^06:30/ })
        .first()
        .click();
      await expect(page.getByRole('main').getByText(SCREENS.schedule)).toBeVisible();
      await expectAccessible(page, 'editor, ringing');
      await page.goBack();

      await standIn.setNow('2027-01-12T07:00+09:00');
      await standIn.setOnline(member.serial, false, { noticed: true });
      await page.getByRole('switch').first().click();
      await expect(page.getByRole('main').getByText(/back on Wi-Fi|Wi-Fiに再接続/)).toBeVisible();
      await expectAccessible(page, 'mattress offline');

      await page.removeLocatorHandler(page.getByRole('dialog', { name: /on waking|目覚めの気分/ }));
      await page.goto('/app/');
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page, 'check-in');

      await standIn.updateMember(member.email, { membershipActive: false });
      await page.reload();
      await page.getByRole('button', { name: /reports|保存済みのレポート/ }).click();
      await expect(page.getByRole('tab').first()).toBeVisible();
      await expectAccessible(page, 'past reports');
      expect(warnings).toEqual([]);
    });
  });
}
