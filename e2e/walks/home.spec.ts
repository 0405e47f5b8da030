import { nightFromTotals } from '../../testing/nights';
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

walk('a shift worker’s Home and Schedules', async (steps) => {
  const { page, standIn, locale, check, checkScreen } = steps;
  const member = await standIn.addSleeper({ locale });
  const label = locale === 'en' ? 'Before nights' : '夜勤前';
  const dates = ['2027-01-11', '2027-01-12', '2027-01-13'];
  const alarm = { type: 'alarm', time: '15:30', days: [], dates, label, level: 2, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await standIn.setNow('2027-01-12T08:20+09:00');
  const totals = { inBedMin: 390, asleepMin: 340, deepMin: 70, onsetMin: 15 };
  for (const start of ['06T23:00', '07T22:30', '09T09:00', '10T09:10', '11T09:00']) {
    await standIn.upload(member.serial, nightFromTotals(`2027-01-${start}+09:00`, totals));
  }
  await signIn(page, member);
  await expect(page.getByText('15:30').first()).toBeVisible();
  await check('before a day sleep');
  await checkScreen('a rota that ends', 'schedules', /15:30/);
});
