import { nightFromTotals } from '../../testing/nights';
import { signIn, tapGraphUntil } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('the report, and a lapsed member’s saved ones', async (steps) => {
  const { page, standIn, locale, check, checkScreen, checkSheet } = steps;
  await standIn.setNow('2027-01-11T17:30:00+09:00');
  const member = await standIn.addSleeper({ locale });
  await standIn.addNights(member.serial, 20, 1, 'ordinary');
  const nap = { inBedMin: 50, asleepMin: 40, deepMin: 10, onsetMin: 8 };
  await standIn.upload(member.serial, nightFromTotals('2027-01-11T16:10:00+09:00', nap));
  for (const [day, rating] of Object.entries({ '07': 2, '08': 3, '10': 5, '11': 4 })) {
    await standIn.call(member.token, 'POST', '/checkins', { date: `2027-01-${day}`, rating });
  }
  await signIn(page, member);
  const correct = /Correct this sleep|この記録を修正/;
  await checkScreen('night', 'report', correct);
  await checkSheet('score', /adds up|内訳/);
  await checkSheet('figure', /^Asleep while in bed|^眠っていた割合/);

  await page.getByRole('button', { name: correct }).click();
  const graph = page.getByRole('main').getByRole('img').first();
  await tapGraphUntil(page.getByText('→').first(), () => graph.tap({ position: { x: 60, y: 60 } }));
  await check('correction');
  await checkSheet('correction time', /^From|から$/);
  await page.getByRole('button', { name: /^Save|^保存/ }).click();
  await page.getByRole('button', { name: /Stages and cycles|睡眠段階と周期/ }).click();
  await check('corrected');

  for (const [index, period] of ['week', 'month'].entries()) {
    await page
      .getByRole('tab')
      .nth(index + 1)
      .click();
    await expect(page.getByText(/Averages of|日分の平均/).first()).toBeVisible();
    await check(period);
  }
  await checkSheet('goal', /^Sleep goal|^睡眠目標/);

  await standIn.updateMember(member.email, { membershipActive: false });
  await page.goto('/app/');
  const savedReports = page.getByRole('button', { name: /reports|保存済みのレポート/ });
  await expect(savedReports).toBeVisible();
  await check('membership with a mattress');
  await checkSheet('sign-out', /^(Sign out|ログアウト)$/);
  await savedReports.click();
  await expect(page.getByRole('tab').first()).toBeVisible();
  await check('lapsed');
});
