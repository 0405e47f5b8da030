import { openScreen, signIn } from './support/app';
import { expect, test } from './support/fixtures';

const SPINNER = { name: 'Waiting for the mattress' };

test('acceptance check 4: control acknowledged', async ({ page, standIn }) => {
  const member = await standIn.addSleeper();
  await signIn(page, member);
  await openScreen(page, 'Control');
  for (const intensity of [2, 3]) {
    await page.getByRole('button', { name: 'Intensity: higher' }).click();
    await expect
      .poll(async () => (await standIn.mattress(member.serial)).state.intensity)
      .toBe(intensity);
  }
  await standIn.setAck(member.serial, 2000);
  await page.getByRole('radio', { name: 'Relax' }).click();
  await expect(page.getByRole('progressbar', SPINNER)).toBeVisible();
  await expect(page.getByText('Relax 3')).toBeVisible();
  await expect(page.getByRole('progressbar', SPINNER)).toBeHidden();
});

test('acceptance check 5: control timeout', async ({ page, standIn }) => {
  const member = await standIn.addSleeper();
  await standIn.setAck(member.serial, 'never');
  await page.clock.install();
  await signIn(page, member);
  await openScreen(page, 'Control');
  const heater = page.getByRole('switch', { name: 'Heater' });
  await heater.click();
  await expect(page.getByRole('progressbar', SPINNER)).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('The mattress didn’t respond')).toBeVisible();
  await expect(heater).not.toBeChecked();
  await expect(page.getByText('Off', { exact: true })).toBeVisible();
});
