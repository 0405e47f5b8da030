import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { restartAt } from '../support/restart';
import { walk } from '../support/walk';

const WEEKDAYS = { days: [1, 2, 3, 4, 5], level: 2, enabled: true };

walk('Control, a ringing alarm and the history', async (steps) => {
  const { page, standIn, locale, check, checkScreen } = steps;
  const member = await standIn.addSleeper({ locale });
  const { serial, token } = member;
  const label = locale === 'ja' ? '仕事' : 'Work';
  for (const schedule of [
    { type: 'alarm', time: '09:30' },
    { type: 'heater', time: '11:30' },
    { type: 'alarm', time: '11:30', label, wakeWindowMin: 20 },
  ]) {
    await standIn.call(token, 'POST', '/schedules', { ...WEEKDAYS, ...schedule });
  }
  await standIn.setNow('2027-01-11T10:30+09:00', { powerCut: true });
  await signIn(page, member);
  await expect(page.getByText(/no power|電源が切れていた/)).toBeVisible();
  await check('a missed alarm on Home');
  await checkScreen('screen', 'control', /Stopped|停止中/);

  const tall = page.viewportSize()!;
  await page.setViewportSize({ ...tall, height: tall.width < 390 ? 568 : 844 });
  await restartAt(page, 'settings');
  await page.getByRole('button', { name: /^(Name|名前)/ }).click();
  await standIn.moveSleeper(serial, 'lieDown');
  await standIn.setNow('2027-01-11T11:21+09:00');
  await standIn.moveSleeper(serial, 'stir');
  const snooze = page.getByRole('button', { name: /^(Snooze|スヌーズ)/ });
  await expect(snooze).toBeInViewport({ ratio: 1 });
  await snooze.click();
  await expect(snooze).toBeHidden();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');
  await standIn.setNow('2027-01-11T11:32+09:00');
  await expect(snooze).toBeVisible();
  await check('ringing');
  await snooze.click();
  await expect(snooze).toBeHidden();

  await page.setViewportSize(tall);
  await standIn.setOnline(serial, false, { noticed: true });
  await checkScreen(
    'snoozed and offline, with the history',
    'schedules',
    /no power|電源が切れていた/,
  );
});
