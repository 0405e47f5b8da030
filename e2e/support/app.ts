import { expect, type Locator, type Page } from '@playwright/test';

interface Member {
  email: string;
  password: string;
}

const MENU = /^(Open the menu|メニューを開く)$/;

export async function submitSignIn(page: Page, { email, password }: Member) {
  await page.getByRole('textbox', { name: /^(Email|メールアドレス)$/ }).fill(email);
  await page.getByLabel(/^(Password|パスワード)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
}

/** Opens the app as a member with a mattress, and waits until Home has the server's time. */
export async function signIn(page: Page, member: Member, { skipCheckIns = true } = {}) {
  if (skipCheckIns) {
    const checkIn = page.getByRole('dialog', { name: /on waking|目覚めの気分/ });
    await page.addLocatorHandler(checkIn, () =>
      checkIn.getByRole('button', { name: /^(Skip|スキップ)$/ }).click(),
    );
  }
  await page.goto('/app/');
  const firstNews = page.waitForResponse((response) => response.url().endsWith('/changes'));
  await submitSignIn(page, member);
  await firstNews;
  await expect(
    page.getByRole('button', { name: MENU, includeHidden: true }).first(),
  ).toBeAttached();
}

/** Through the drawer, by the entry's visible name. */
export async function openScreen(page: Page, name: string) {
  await page.getByRole('button', { name: MENU }).click();
  await page.getByRole('link', { name, exact: true }).click();
  await expect(page.getByRole('heading', { name, exact: true, level: 1 })).toBeVisible();
  await expect(page.getByRole('navigation', { includeHidden: true })).not.toBeInViewport();
}

/**
 * Repeats `tap` until `result` shows. A graph takes no touch of over half a second for a tap, and
 * a busy machine can make one that long.
 */
export async function tapGraphUntil(result: Locator, tap: () => Promise<void>) {
  await expect(async () => {
    if (!(await result.isVisible())) await tap();
    await expect(result).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}
