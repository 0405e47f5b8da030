import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { ALARM_COLORS } from './alarmColors';
import { DARK, LIGHT } from './palette';
import { SKY_COLORS, SKY_GRADIENTS } from './skyColors';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const pairs = (marks, grounds) => marks.flatMap((mark) => grounds.map((ground) => [mark, ground]));

const TEXT = [
  ...pairs(
    ['ink', 'softInk', 'accent', 'good', 'caution', 'problem'],
    ['page', 'card', 'accentWash'],
  ),
  ...pairs(['good'], ['goodWash']),
  ...pairs(['calm'], ['page', 'card', 'calmWash']),
  ...pairs(['ink', 'caution'], ['cautionWash']),
  ...pairs(['ink', 'problem'], ['problemWash']),
  ...pairs(['inkOnAccent'], ['accent', 'problem']),
];
const MARKS = [
  ...pairs(['controlEdge', 'awake', 'lightSleep', 'deepSleep'], ['page', 'card']),
  ['accent', 'hairline'],
];

test('the measure gives the published ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s palette', (name, palette) => {
  const below = (least, list) =>
    list.filter(([mark, ground]) => contrast(palette[mark], palette[ground]) < least);

  test('text has a contrast of 4.5 on its grounds', () => {
    expect(below(4.5, TEXT)).toEqual([]);
  });

  test('each alarm’s day on the calendar can be read', () => {
    const ratios = ALARM_COLORS[name].flatMap(({ ink, wash }) =>
      [ink, palette.softInk].map((text) => contrast(text, wash)),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('control edges and chart marks have a contrast of 3', () => {
    expect(below(3, MARKS)).toEqual([]);
  });

  test.each(['app.config.ts', 'public/index.html'])('%s starts on its page colour', (file) => {
    const text = readFileSync(join(__dirname, '../..', file), 'utf8');
    expect(text.toUpperCase()).toContain(palette.page);
  });
});

test('a sky’s caption has a contrast of 4.5, and its stars of 3 in every month', () => {
  const { ink, softInk, warmHalo, ground, star } = SKY_COLORS;
  expect([ink, softInk, warmHalo].filter((text) => contrast(text, ground) < 4.5)).toEqual([]);
  const behindStars = SKY_GRADIENTS.flatMap(([zenith, low]) => [zenith, low]);
  expect(behindStars.filter((sky) => contrast(star, sky) < 3)).toEqual([]);
});
