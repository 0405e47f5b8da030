import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { signIn, submitSignIn } from './support/app';
import { expect, test } from './support/fixtures';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const TAP_SIZE = 48;
/** Seven day cells cannot each be 48 wide on a 320 px screen. They are still 48 high. */
const NARROWEST_OF_SEVEN = 34;

/** Each screen, and words that show once it has its data, in English or Japanese. */
const SCREENS = {
  '': /From your coach|コーチから/,
  schedules: /06:30/,
  schedule: /^(Save|保存)/,
  report: /adds up|内訳/,
  savings: /History|履歴/,
  control: /Stopped|停止中/,
  coach: /10–11 Jan|1月10/,
  settings: /Asia\/Tokyo/,
};

function findFaults({ tapSize, narrowest }) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controls = [
    ...document.querySelectorAll(`input, select, [role=${roles.join('], [role=')}]`),
  ];
  const small = controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (control.closest('[aria-hidden=true]') || width === 0) return [];
    const isOneOfSeven = control.parentElement!.children.length === 7;
    const fits = height >= tapSize - 0.5 && width >= (isOneOfSeven ? narrowest : tapSize) - 0.5;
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
  const limits = { tapSize: TAP_SIZE, narrowest: NARROWEST_OF_SEVEN };
  expect.soft(await page.evaluate(findFaults, limits), name).toEqual([]);
}

for (const [colorScheme, locale, width] of [
  ['light', 'en', 320],
  ['dark', 'ja', 390],
] as const) {
  test.describe(`${colorScheme}, ${locale}, ${width} px`, () => {
    test.use({ colorScheme, locale, viewport: { width, height: 1600 }, reducedMotion: 'reduce' });
    test.slow();

    test('the screens before the drawer are accessible', async ({ page, standIn }) => {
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
    });

    test('the screens in the drawer are accessible, with no warning', async ({ page, standIn }) => {
      const warnings: string[] = [];
      page.on('console', (line) => line.type() === 'warning' && warnings.push(line.text()));
      const member = await standIn.addSleeper({ locale });
      await standIn.addNights(member.serial, 45);
      for (const type of ['alarm', 'heater']) {
        const schedule = { type, time: '06:30', days: [1, 2, 3, 4, 5], level: 2, enabled: true };
        await standIn.call(member.token, 'POST', '/schedules', schedule);
      }
      await signIn(page, member);
      for (const [route, words] of Object.entries(SCREENS)) {
        await page.goto(`/app/${route}`);
        await expect(page.getByRole('main').getByText(words).first()).toBeVisible();
        await expectAccessible(page, `/${route}`);
      }

      await page.goto('/app/report');
      await page.getByRole('button', { name: /Falling asleep|寝つき/ }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page, 'score sheet');
      await page.keyboard.press('Escape');
      for (const period of [1, 2]) {
        await page.getByRole('tab').nth(period).click();
        await expect(page.getByText(/Average score|平均スコア/).first()).toBeVisible();
        await expectAccessible(page, `report, tab ${period}`);
      }
      await page.getByRole('button', { name: /Open the menu|メニューを開く/ }).click();
      await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
      await expectAccessible(page, 'drawer');

      await standIn.setNow('2027-01-12T07:00+09:00');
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
