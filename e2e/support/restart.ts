import type { BrowserContext, Page } from '@playwright/test';

/** SQLite runs in a worker, which answers each message once. */
const COUNT_OPEN_CALLS = `
  globalThis.openWorkerCalls = 0;
  globalThis.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => openWorkerCalls--);
    }
    postMessage(...args) {
      openWorkerCalls++;
      super.postMessage(...args);
    }
  };`;

export async function watchStorage(context: BrowserContext): Promise<void> {
  await context.addInitScript(COUNT_OPEN_CALLS);
}

/**
 * Starts the app anew at `route`. An answer is shown before it is cached, and a start that finds no
 * mattress in the cache ends on Home, so this lets the writes finish first.
 */
export async function restartAt(page: Page, route: string): Promise<void> {
  await page.waitForFunction(() => Reflect.get(globalThis, 'openWorkerCalls') === 0);
  await page.goto(`/app/${route}`);
}
