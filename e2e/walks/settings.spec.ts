import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk(
  'Settings and its sheets',
  async ({ page, standIn, locale, check, checkScreen, checkSheet }) => {
    await signIn(page, await standIn.addSleeper({ locale }));
    await checkScreen('screen', 'settings', /Asia\/Tokyo/);
    await checkSheet('name', /^(Name|名前)/);
    await expect(page.getByText(/(version|バージョン) \d+\.\d+/)).toBeVisible();
    await checkSheet('unlink', /^(Unlink|マットレスの連携を解除)/);
    await page.getByRole('button', { name: /^(Time zone|タイムゾーン)/ }).click();
    await expect(page.getByText('Africa/Abidjan')).toBeVisible();
    await check('zones');
    await page.getByRole('textbox').fill('アルゼンチン');
    await check('zones-found');
    await page.getByRole('button', { name: /Buenos_Aires/ }).click();
    await check('zone-chosen');
  },
);
