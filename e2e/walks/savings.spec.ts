import { signIn } from '../support/app';
import { walk } from '../support/walk';

const WISHES = {
  en: ['A new pillow', 'A day at the hot spring'],
  ja: ['新しい枕', '日帰り温泉'],
};

walk(
  'Savings and its sheets',
  async ({ page, standIn, locale, addSettledSleeper, checkScreen, checkSheet }) => {
    const member = await addSettledSleeper();
    const call = (method: string, path: string, body?: object) =>
      standIn.call(member.token, method, path, body);
    const [reached, open] = WISHES[locale];
    await call('PUT', '/savings/wishes/reached', {
      name: reached,
      points: 300,
      from: '2026-12-01',
    });
    // Enough of them for the records to fold the earliest away.
    for (const from of ['2026-11-03', '2026-11-10', '2026-11-17', '2026-11-24'])
      await call('PUT', `/savings/wishes/${from}`, { name: reached, points: 100, from });
    await call('PUT', '/savings/wishes/open', { name: open, points: 1000, from: '2026-12-22' });
    const { entries } = (await call('GET', '/points')).body;
    await call('PUT', `/sessions/${entries[2].sessionId}/correction`, { excluded: true });

    await signIn(page, member);
    await checkScreen('screen', 'savings', /^(History|履歴)$/);
    await checkSheet('rule', /^(Each score point|スコアの50)/);
    await checkSheet('wish', new RegExp(`^${open}`));
    await checkSheet('stamps', /^(Up on time|起床スタンプ)/);
    await checkScreen('album', 'skies', /^(The Fir Tree|もみのき座)$/);
    await checkScreen('records', 'records', /^(Next milestone|次の節目)$/);
    await checkSheet('goal', /^(Set a goal|目標を決める)/);
    await checkSheet('streak', /^(Longest|最長記録)/);
    await checkSheet('milestones', /milestone|直近の節目/i);
  },
);
