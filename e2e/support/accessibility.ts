import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const TAP_SIZE = 48;

function findFaultsInPage(tapSize) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controls = [
    ...document.querySelectorAll(`input, select, [role=${roles.join('], [role=')}]`),
  ];
  const small = controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (control.closest('[aria-hidden=true]') || width === 0) return [];
    // A week cannot wrap, so on the narrowest phones a day takes a seventh of the screen.
    const isDay = control.closest('[data-testid=calendar-days]');
    const leastWidth = isDay ? Math.min(tapSize, innerWidth / 7) : tapSize;
    const fits = width >= leastWidth - 0.5 && height >= tapSize - 0.5;
    return fits ? [] : `${width}x${height}: ${control.ariaLabel ?? control.textContent}`;
  });
  const clipped = [...document.querySelectorAll('main [dir=auto]')]
    .filter((text) => !text.closest('[aria-hidden=true]'))
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 0.5)
    .map((text) => `off screen: ${text.textContent}`);
  return (window as any).axe
    .run({ resultTypes: ['violations'] })
    .then(({ violations }) => [
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
      ),
      ...small,
      ...clipped,
    ]);
}

/** What axe-core objects to, controls too small for a thumb, and text beyond the screen's edge. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map((a) => a.finished)));
  return page.evaluate(findFaultsInPage, TAP_SIZE);
}
