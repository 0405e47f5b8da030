import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('Home and the drawer', async ({ page, standIn, addSettledSleeper, check, checkScreen }) => {
  const member = await addSettledSleeper();
  await signIn(page, member);
  await checkScreen('after getting up', '', /From your coach|コーチから/);

  await standIn.setNow('2027-01-11T21:40+09:00');
  await expect(page.getByText(/Ready to turn in|そろそろ/)).toBeVisible();
  await check('before bed');
  await standIn.moveSleeper(member.serial, 'lieDown');
  await expect(page.getByText(/after you get up|起きたあとに/)).toBeVisible();
  await check('in bed');
  const away = { from: '2027-01-11', to: '2027-01-15' };
  await standIn.call(member.token, 'PATCH', '/device', { away });
  await expect(page.getByRole('heading', { name: /You are away|不在の予定/ })).toBeVisible();
  await check('away');

  await page.getByRole('button', { name: /Open the menu|メニューを開く/ }).click();
  await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
  await check('drawer');
});
