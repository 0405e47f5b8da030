import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('the morning check-in', async ({ page, standIn, addSettledSleeper, check }) => {
  const member = await addSettledSleeper();
  await standIn.setNow('2027-01-12T08:00+09:00');
  await standIn.addNights(member.serial, 1);
  await signIn(page, member, { skipCheckIns: false });
  await expect(page.getByRole('dialog')).toBeVisible();
  await check('sheet');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await check('card');
});
