// Redraws the app's icons from the mark and the palette: npx tsx scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { DARK, LIGHT } from '../apps/mobile/src/theme/palette';
import mark from '../apps/mobile/src/ui/BrandMark/mark.json';
import { CHROMIUM_LAUNCH } from '../e2e/support/chromium';

interface Drawing {
  pixels: number;
  /** The share of the picture that the mark's box takes. */
  scale: number;
  color: string;
  ground?: string;
  corner?: number;
}

const ICONS: Record<string, Drawing> = {
  app: { pixels: 1024, scale: 0.78, color: LIGHT.page, ground: LIGHT.accent },
  // Android masks all but the middle 61% of an adaptive icon.
  adaptive: { pixels: 1024, scale: 0.54, color: LIGHT.page },
  favicon: { pixels: 96, scale: 0.9, color: LIGHT.page, ground: LIGHT.accent, corner: 22 },
  notification: { pixels: 96, scale: 1, color: 'white' },
  'splash-light': { pixels: 512, scale: 1, color: LIGHT.accent },
  'splash-dark': { pixels: 512, scale: 1, color: DARK.accent },
};

function toSvg({ pixels, scale, color, ground = 'none', corner = 0 }: Drawing): string {
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${mark.moon}" fill="${color}"/>
      <path d="${mark.wave}" fill="none" stroke="${color}" stroke-width="${mark.waveWidth}" stroke-linecap="round"/>
    </g>
  </svg>`;
}

const browser = await chromium.launch(CHROMIUM_LAUNCH);
const page = await browser.newPage();
for (const [name, drawing] of Object.entries(ICONS)) {
  const file = new URL(`../apps/mobile/assets/icons/${name}.png`, import.meta.url);
  await page.setContent(toSvg(drawing));
  await page.locator('svg').screenshot({ path: fileURLToPath(file), omitBackground: true });
}
await browser.close();
