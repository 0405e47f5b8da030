import { submitSignIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('from Sign in to the empty screens', async ({ page, standIn, check, checkScreen }) => {
  const member = await standIn.addMember({ membershipActive: false });
  const owned = await standIn.addSleeper();
  await page.goto('/app/');
  await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await check('sign-in');
  await submitSignIn(page, member);
  const recheck = page.getByRole('button', { name: /Recheck|再確認/ });
  await expect(recheck).toBeVisible();
  await check('membership');
  await standIn.updateMember(member.email, { membershipActive: true });
  await recheck.click();
  await page.getByRole('textbox', { name: /Serial|シリアル/ }).fill(owned.serial);
  await page.getByRole('textbox', { name: /code|コード/ }).fill('123456');
  await page.getByRole('button', { name: /^(Link|連携する)$/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await check('link');

  await standIn.call(member.token, 'POST', '/devices/claim', await standIn.addMattress());
  await expect(page.getByRole('button', { name: /^(Control|操作)$/ })).toBeVisible();
  await checkScreen('home', '', /first report|最初のレポート/);
  await checkScreen('schedules', 'schedules', /keeps them itself|本体に保存/);
  await checkScreen('report', 'report', /first report|最初のレポート/);
  await checkScreen('savings', 'savings', /first scored night|最初の夜から/);
  await checkScreen('coach', 'coach', /No comments yet|まだありません/);
});
