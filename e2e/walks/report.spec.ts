import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('the report, and a lapsed member’s saved ones', async (steps) => {
  const { page, standIn, addSettledSleeper, check, checkScreen, checkSheet } = steps;
  const member = await addSettledSleeper();
  await signIn(page, member);
  await checkScreen('night', 'report', /adds up|内訳/);
  await checkSheet('score part', /Falling asleep|^寝つき/);
  for (const [index, period] of ['week', 'month'].entries()) {
    await page
      .getByRole('tab')
      .nth(index + 1)
      .click();
    await expect(page.getByText(/Nightly averages|1日あたりの平均/).first()).toBeVisible();
    await check(period);
  }

  await standIn.updateMember(member.email, { membershipActive: false });
  await page.goto('/app/');
  await page.getByRole('button', { name: /reports|保存済みのレポート/ }).click();
  await expect(page.getByRole('tab').first()).toBeVisible();
  await check('lapsed');
});
