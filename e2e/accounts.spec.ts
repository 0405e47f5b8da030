import { signIn, submitSignIn } from './support/app';
import { expect, test } from './support/fixtures';
import { restartAt } from './support/restart';

const MENU = { name: 'Open the menu' };

async function link(page, serial: string, pairingCode: string) {
  await page.getByRole('textbox', { name: 'Serial number' }).fill(serial);
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(pairingCode);
  await page.getByRole('button', { name: 'Link', exact: true }).click();
}

test('acceptance check 1: non-member sign-in', async ({ page, standIn }) => {
  const heading = page.getByRole('heading', { name: 'Membership required' });
  await page.goto('/app/');
  await submitSignIn(page, await standIn.addMember({ membershipActive: false }));
  await expect(heading).toBeVisible();
  for (const route of ['', 'schedules', 'schedule', 'link', 'nowhere']) {
    await page.goto(`/app/${route}`);
    await expect(heading).toBeVisible();
    await expect(page.getByRole('button', MENU)).toHaveCount(0);
  }
});

test('acceptance check 2: link the mattress', async ({ page, standIn }) => {
  const { serial, pairingCode } = await standIn.addMattress();
  await page.goto('/app/');
  await submitSignIn(page, await standIn.addMember());
  await link(page, serial.toLowerCase().replace(/(....)/g, '$1 '), pairingCode);
  await expect(page.getByText(/Mattress online/)).toBeVisible();
  await expect(
    page.getByRole('main').getByText('Sleep on your mattress tonight to see your first report'),
  ).toBeVisible();
});

test('acceptance check 3: serial owned elsewhere', async ({ page, standIn }) => {
  const [owner, member] = [await standIn.addSleeper(), await standIn.addMember()];
  await page.goto('/app/');
  await submitSignIn(page, member);
  await link(page, owner.serial, '123456');
  await expect(page.getByRole('alert')).toContainText('already linked to another account');
  expect((await standIn.call(member.token, 'GET', '/device')).body.code).toBe('no_mattress');
});

test('a link opens Sign in when signed out, and its screen when signed in', async ({
  page,
  standIn,
}) => {
  await page.goto('/app/settings');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const member = await standIn.addSleeper();
  await signIn(page, member);
  await restartAt(page, 'settings');
  await expect(page.getByText(member.serial)).toBeVisible();
});

test('a second tab says why it cannot start', async ({ page, context, standIn, pageErrors }) => {
  await signIn(page, await standIn.addSleeper());
  const second = await context.newPage();
  await second.goto('/app/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByText(/Mattress online/)).toBeVisible();
  // SQLite's worker logs the lock that it could not take.
  pageErrors.length = 0;
});
