import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { restartAt } from '../support/restart';
import { walk } from '../support/walk';

walk('Control, and a ringing alarm', async (steps) => {
  const { page, standIn, addSettledSleeper, check, checkScreen } = steps;
  await signIn(page, await addSettledSleeper());
  await checkScreen('screen', 'control', /Stopped|停止中/);

  await restartAt(page, 'schedules');
  await standIn.setNow('2027-01-12T06:30:01+09:00');
  await expect(page.getByRole('button', { name: /Stop the alarm|アラームを止める/ })).toBeVisible();
  await check('ringing');
  await page
    .getByRole('button', { name: /^06:30/ })
    .first()
    .click();
  await expect(page.getByRole('main').getByText(/^(Save|保存)/)).toBeVisible();
  await check('ringing over the editor');
});
