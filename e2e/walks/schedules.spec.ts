import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { standInForNotifications } from '../support/notifications';
import { walk } from '../support/walk';

walk('Schedules and the editor', async (steps) => {
  const { page, standIn, locale, check, checkScreen, checkSheet } = steps;
  const member = await standIn.addSleeper({ locale });
  const button = (name: RegExp) => page.getByRole('button', { name });
  const add = (time: string, fields: object) =>
    standIn.call(member.token, 'POST', '/schedules', {
      ...{ type: 'alarm', time, days: [], level: 2, enabled: true },
      ...fields,
    });
  const inJanuary = (...days: number[]) => days.map((day) => `2027-01-${day}`);
  const named = (en: string, ja: string) => ({ label: locale === 'en' ? en : ja });

  await standIn.setNow('2027-01-11T22:41:00+09:00');
  await add('06:30', { id: 'work', days: [1, 2, 3, 4, 5], ...named('Work', '仕事') });
  await add('23:00', { type: 'heater', days: [0, 1, 2, 3, 4] });
  await standInForNotifications(page);
  await signIn(page, member);
  await checkSheet('just this once', /^(Change once|1回だけ変更)/);
  await checkSheet('warm by', /^(Change tonight|今夜だけ変更)/);
  await checkScreen('new', 'schedule', /^(Save|保存)/);
  await checkScreen('plain week', 'schedules', /06:30/);
  await checkSheet('away', /^(Away from home|不在期間)/);

  await standIn.call(member.token, 'DELETE', '/schedules/work');
  await add('04:45', { dates: inJanuary(25, 26), ...named('Early shift', '早番') });
  await add('14:30', { dates: inJanuary(15, 16, 21, 22), ...named('Before nights', '夜勤前') });
  await add('06:00', {
    dates: inJanuary(12, 13, 14, 19, 20, 21, 27, 28, 29),
    moves: [{ date: '2027-01-20', to: '2027-01-20T05:30' }],
    skipDates: inJanuary(12),
    wakeWindowMin: 20,
    ...named('Day shift', '日勤'),
  });
  await standIn.call(member.token, 'PATCH', '/device', {
    away: { from: '2027-01-28', to: '2027-01-31' },
  });
  await expect(page.getByRole('main').getByText(/^(Synced|反映済み)$/)).toHaveCount(4);
  await check('rota');
  await checkSheet('day', /^(Wed 20 Jan|1月20日)/);
  await button(/^06:00/).click();
  await page.getByRole('combobox').last().selectOption('15');
  await button(/^(Name, strength|名前・強さ)/).click();
  await check('rota editor');

  await checkScreen('silent morning', '', /You skipped it|スキップしています/);
  await standIn.setOnline(member.serial, false, { noticed: true });
  await button(/^(Restore|スキップを解除)/).click();
  await expect(
    page.getByText(/hasn’t reached the mattress|マットレスに反映されていません/),
  ).toBeVisible();
  await expect(button(/^(Notify me|通知する)$/)).toBeVisible();
  await check('mattress offline, with the offer of notifications');
});
