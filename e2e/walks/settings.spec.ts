import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk(
  'Settings and its sheets',
  async ({ page, standIn, locale, check, checkScreen, checkSheet }) => {
    const member = await standIn.addSleeper({ locale });
    await signIn(page, member);
    await checkScreen('screen', 'settings', /Asia\/Tokyo/);
    await expect(page.getByText(/(version|バージョン) \d+\.\d+/)).toBeVisible();
    await checkSheet('unlink', /^(Unlink|マットレスの連携を解除)/);
    await page.getByRole('button', { name: /^(Time zone|タイムゾーン)/ }).click();
    await expect(page.getByText('Africa/Abidjan')).toBeVisible();
    await check('zones');
    await page.getByRole('textbox').fill('アルゼンチン');
    await check('zones found');
    await page.getByRole('button', { name: /Buenos_Aires/ }).click();
    await check('zone chosen');
    await page.keyboard.press('Escape');

    await page.route('**/device', (route) =>
      route.request().method() === 'PATCH'
        ? route.fulfill({ status: 400, json: { code: 'invalid_request', message: '' } })
        : route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
    );
    await page.getByRole('button', { name: /^(Name|名前)/ }).click();
    await page.getByRole('textbox').fill('Attic');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog').getByRole('status')).toBeVisible();
    await check('unsaved name');
    await page.getByRole('button', { name: /^(Save|保存)$/ }).click();
    await standIn.call(member.token, 'PATCH', '/device', { name: 'Guest room' });
    await expect(page.getByRole('banner').getByRole('alert')).toBeVisible();
    await expect(page.getByRole('banner').getByRole('status')).toBeVisible();
    await check('a refused edit and a failed read');
  },
);
