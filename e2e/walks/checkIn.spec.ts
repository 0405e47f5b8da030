import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('the morning check-in', async ({ page, standIn, addSettledSleeper, check }) => {
  const member = await addSettledSleeper();
  await standIn.setNow('2027-01-12T09:00+09:00');
  await signIn(page, member, { skipCheckIns: false });
  await expect(page.getByRole('dialog')).toBeVisible();
  await check('sheet');
});
