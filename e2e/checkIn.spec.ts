import { openScreen, signIn } from './support/app';
import { expect, test } from './support/fixtures';

const QUESTION = 'How did you feel on waking?';

test.beforeEach(async ({ page, standIn }) => {
  const member = await standIn.addSleeper();
  await standIn.setNow('2027-01-12T08:00+09:00');
  await standIn.addNights(member.serial, 2);
  await signIn(page, member, { skipCheckIns: false });
});

test('acceptance check 11: skippable check-in', async ({ page }) => {
  await page.getByRole('dialog', { name: QUESTION }).getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText(QUESTION)).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();

  await page.reload();
  await openScreen(page, 'Control');
  await openScreen(page, 'Home');
  await expect(page.getByText(QUESTION)).toBeHidden();
});

test('the second tap of a double tap opens nothing beneath the rating', async ({ page }) => {
  const rating = page.getByRole('dialog').getByRole('button', { name: '5 · Fully refreshed' });
  await rating.dblclick({ delay: 60 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
