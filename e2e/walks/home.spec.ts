import { signIn } from '../support/app';
import { expect } from '../support/fixtures';
import { walk } from '../support/walk';

walk('Home and the drawer', async ({ page, addSettledSleeper, check, checkScreen }) => {
  await signIn(page, await addSettledSleeper());
  await checkScreen('screen', '', /From your coach|コーチから/);
  await page.getByRole('button', { name: /Open the menu|メニューを開く/ }).click();
  await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
  await check('drawer');
});
