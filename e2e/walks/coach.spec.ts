import { signIn } from '../support/app';
import { walk } from '../support/walk';

walk('the coach’s comments', async ({ page, addSettledSleeper, checkScreen }) => {
  await signIn(page, await addSettledSleeper());
  await checkScreen('screen', 'coach', /10–11 Jan|1月10/);
});
