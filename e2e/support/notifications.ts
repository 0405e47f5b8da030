import type { Page } from '@playwright/test';

/** A headless browser denies them, having nowhere to show one. `raised` lists their titles. */
export async function standInForNotifications(page: Page): Promise<void> {
  await page.addInitScript(`
    window.raised = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title) { raised.push(title); }
    }`);
}
