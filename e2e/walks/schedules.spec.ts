import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('Schedules and the editor', async (steps) => {
  const { page, standIn, addSettledSleeper, check, checkScreen, checkSheet } = steps;
  const member = await addSettledSleeper();
  await signIn(page, member);
  await checkScreen('editor', 'schedule', /^(Save|保存)/);
  await checkScreen('list', 'schedules', /06:30/);
  await checkSheet('away', /^(Away from home|不在期間)/);

  await standIn.setNow('2027-01-12T07:00+09:00');
  await standIn.setOnline(member.serial, false, { noticed: true });
  await page.getByRole('switch').first().click();
  await expect(page.getByRole('main').getByText(/back on Wi-Fi|Wi-Fiに再接続/)).toBeVisible();
  await check('mattress offline');
});
