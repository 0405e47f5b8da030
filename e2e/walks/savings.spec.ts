import { signIn } from '../support/app';
import { walk } from '../support/walk';

walk('Savings and its sheets', async ({ page, addSettledSleeper, checkScreen, checkSheet }) => {
  await signIn(page, await addSettledSleeper());
  await checkScreen('screen', 'savings', /^(History|履歴)$/);
  await checkSheet('goal', /^(Set a goal|目標を決める)/);
  await checkSheet('streak', /^(Longest|最長記録)/);
  await checkSheet('milestones', /milestone|達成記録/i);
});
