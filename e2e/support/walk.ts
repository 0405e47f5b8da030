import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';
import type { Locale } from '@smart-mattress/contract';

import type { StandIn } from '../../testing/standIn';
import { findAccessibilityFaults } from './accessibility';
import { expect, test } from './fixtures';
import { restartAt } from './restart';

/** Where to keep a picture of each state. With it, every variant is walked, not just two. */
const { SCREENSHOT_DIR } = process.env;

const VARIANTS = [
  ['light', 'en', 320],
  ['dark', 'ja', 390],
  ['light', 'ja', 320],
  ['dark', 'en', 390],
  ['light', 'en', 820],
] as const;

function createSteps(page: Page, standIn: StandIn, locale: Locale, variant: string) {
  /** Checks what is on screen now, and takes its picture. */
  async function check(name: string) {
    expect.soft(await findAccessibilityFaults(page), name).toEqual([]);
    if (!SCREENSHOT_DIR) return;
    const title = `${basename(test.info().titlePath[0]!, '.spec.ts')} ${name} ${variant}`;
    await page.screenshot({ path: join(SCREENSHOT_DIR, `${title.replace(/\W+/g, '-')}.png`) });
  }

  return {
    page,
    standIn,
    locale,
    check,

    /** Starts the app at `route`, and checks it once `words` show, in either language. */
    async checkScreen(name: string, route: string, words: RegExp) {
      await restartAt(page, route);
      await expect(page.getByRole('main').getByText(words).first()).toBeVisible();
      await check(name);
    },

    /** Opens a sheet by its button, checks it, and closes it. */
    async checkSheet(name: string, button: RegExp) {
      await page.getByRole('button', { name: button }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await check(name);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    },

    /** A sleeper with many nights, and an alarm and a heater timer at 06:30 on weekdays. */
    async addSettledSleeper() {
      const member = await standIn.addSleeper({ locale });
      await standIn.addNights(member.serial, SCREENSHOT_DIR ? 365 : 45);
      for (const type of ['alarm', 'heater']) {
        const schedule = { type, time: '06:30', days: [1, 2, 3, 4, 5], level: 2, enabled: true };
        await standIn.call(member.token, 'POST', '/schedules', schedule);
      }
      return member;
    },
  };
}

/** Declares a walk through some screens, once for each variant. A console warning fails it. */
export function walk(title: string, run: (steps: ReturnType<typeof createSteps>) => Promise<void>) {
  for (const [colorScheme, locale, width] of VARIANTS.slice(0, SCREENSHOT_DIR ? undefined : 2)) {
    const variant = `${colorScheme}-${locale}-${width}`;
    test.describe(variant, () => {
      test.use({ colorScheme, locale, viewport: { width, height: 1600 }, reducedMotion: 'reduce' });
      test.slow();

      test(title, async ({ page, standIn }) => {
        const warnings: string[] = [];
        page.on('console', (line) => line.type() === 'warning' && warnings.push(line.text()));
        await run(createSteps(page, standIn, locale, variant));
        expect(warnings).toEqual([]);
      });
    });
  }
}
