import { standardNight } from '../testing/nights';
import type { StandIn } from '../testing/standIn';
import { openScreen, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { standInForNotifications } from './support/notifications';
import { restartAt } from './support/restart';

async function commentsOf(standIn: StandIn, token: string) {
  const read = () => standIn.call(token, 'GET', '/comments');
  await expect.poll(async () => (await read()).status).toBe(200);
  return (await read()).body.comments as { nightOf: string; text: string; summary: string }[];
}

test('comments lead from Home back to the oldest, and a link to any one', async ({
  page,
  standIn,
}) => {
  const member = await standIn.addSleeper();
  await standIn.addNights(member.serial, 70);
  const comments = await commentsOf(standIn, member.token);
  const card = (index: number) => page.getByText(comments[index].text, { exact: true });
  await signIn(page, member);
  await page
    .getByRole('button', { name: /From your coach/ })
    .getByText(comments[0].summary)
    .click();
  await expect(card(0)).toBeInViewport();

  await card(0).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(card(69)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await restartAt(page, `coach?night=${comments[50].nightOf}`);
  await expect(card(50)).toBeInViewport();
  await openScreen(page, 'Home');
  await openScreen(page, 'Coach comments');
  await expect(card(0)).toBeInViewport();
});

test('a new report raises a browser notification once that is turned on', async ({
  page,
  standIn,
}) => {
  await standInForNotifications(page);
  const member = await standIn.addSleeper();
  await signIn(page, member);
  await openScreen(page, 'Settings');
  const registered = page.waitForResponse(/push-token$/);
  await page.getByRole('switch', { name: 'Report ready' }).click();
  await registered;
  await standIn.upload(member.serial, standardNight());
  await expect.poll(() => page.evaluate('raised')).toEqual(['Your sleep report is ready']);
});
