import { signIn } from '../support/app';
import { walk } from '../support/walk';

walk('Settings and its sheets', async ({ page, standIn, locale, checkScreen, checkSheet }) => {
  await signIn(page, await standIn.addSleeper({ locale }));
  await checkScreen('screen', 'settings', /Asia\/Tokyo/);
  await checkSheet('name', /^(Name|名前)/);
  await checkSheet('unlink', /^(Unlink|マットレスの連携を解除)/);
});
