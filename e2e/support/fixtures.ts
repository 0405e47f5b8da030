import { test as base, expect } from '@playwright/test';

import { PREVIEW_DIR } from '../../scripts/lib/project.js';
import { DEFAULT_NOW, startStandIn, type StandIn } from '../../testing/standIn';
import { watchStorage } from './restart';

interface Fixtures {
  /** Where the stand-in's clock starts. Set it with `test.use({ now })`. */
  now: string;
  /** A server and simulators of this test's own. `page.goto('/app/')` opens its preview. */
  standIn: StandIn;
  /** Anything left in here fails the test. */
  pageErrors: string[];
}

/** Chromium logs every failed request, and tests cause those on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

export const test = base.extend<Fixtures>({
  now: [DEFAULT_NOW, { option: true }],

  standIn: async ({ now }, use) => {
    const standIn = await startStandIn({ now, previewDir: PREVIEW_DIR });
    await use(standIn);
    await standIn.close();
  },

  baseURL: ({ standIn }, use) => use(standIn.url),

  context: async ({ context }, use) => {
    await watchStorage(context);
    await use(context);
  },

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
      context.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !FAILED_REQUEST.test(text)) errors.push(text);
      });
      await use(errors);
      expect(errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
