import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('The offer of notifications', async ({ page, standIn, locale, check, checkScreen }) => {
  const member = await standIn.addSleeper({ locale });
  const alarm = { type: 'alarm', time: '06:30', days: [2], level: 1, enabled: false };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await signIn(page, member);
  await checkScreen('before', 'schedules', /06:30/);
  await page.getByRole('switch', { name: /06:30/ }).click();
  await expect(page.getByRole('button', { name: /^(Notify me|通知する)$/ })).toBeVisible();
  await check('offer');
});
