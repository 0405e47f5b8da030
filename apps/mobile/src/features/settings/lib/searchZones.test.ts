import { expect, test } from 'vitest';

import { listZones } from '../../../../../server/src/calendar/listZones';
import { searchZones } from './searchZones';

const zones = await listZones('ja', Date.UTC(2027, 0, 11));

test.each([
  ['ａｍｅｒｉｃａ / new york', 'America/New_York'],
  ['にゅーよーく', 'America/New_York'],
  ['ﾊﾞﾝｺｸ', 'Asia/Bangkok'],
  ['東京', 'Asia/Tokyo'],
  ['日本', 'Asia/Tokyo'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['NEPAL', 'Asia/Kathmandu'],
  ['', 'Europe/Rome'],
])('“%s” finds %s first', (typed, name) => {
  expect(searchZones(zones, typed, 'Europe/Rome')[0].name).toBe(name);
});
