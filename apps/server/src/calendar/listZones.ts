import { setImmediate } from 'node:timers/promises';

import type { ListedZone, Locale } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';
import moment from 'moment-timezone';

type ZoneNames = Pick<ListedZone, 'name' | 'keywords'> & { titles: Record<Locale, string> };

const LOCALES = ['ja', 'en'] as const;
/** `Intl` names a city only in a country with several zones. */
const JAPANESE_CITIES: Record<string, string> = {
  'Asia/Bangkok': 'バンコク',
  'Asia/Dubai': 'ドバイ',
  'Asia/Ho_Chi_Minh': 'ホーチミン',
  'Asia/Manila': 'マニラ',
  'Asia/Seoul': 'ソウル',
  'Asia/Shanghai': '上海',
  'Asia/Taipei': '台北',
  'Asia/Tokyo': '東京',
  'Europe/Berlin': 'ベルリン',
  'Europe/London': 'ロンドン',
  'Europe/Paris': 'パリ',
  'Europe/Rome': 'ローマ',
};

function nameTime(
  timeZone: string,
  locale: Locale,
  timeZoneName: 'shortGeneric' | 'longGeneric',
): string {
  try {
    const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName }).formatToParts();
    return parts.find(({ type }) => type === 'timeZoneName')!.value;
  } catch {
    // The zone is newer than this release of Node.
    return timeZone;
  }
}

async function nameZones(): Promise<ZoneNames[]> {
  const countryNames = LOCALES.map((locale) => new Intl.DisplayNames(locale, { type: 'region' }));
  const inhabited = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  const zones: ZoneNames[] = [];
  for (const name of [...new Set(inhabited), 'UTC'].sort()) {
    // Without a pause, the whole list would hold other requests up for a fifth of a second.
    await setImmediate();
    const titles = {
      ja: nameTime(name, 'ja', 'longGeneric'),
      en: nameTime(name, 'en', 'longGeneric'),
    };
    const countries = moment.tz.zone(name)!.countries();
    const keywords = new Set([
      JAPANESE_CITIES[name] ?? titles.ja,
      ...LOCALES.flatMap((locale) => [titles[locale], nameTime(name, locale, 'shortGeneric')]),
      ...countries.flatMap((code) => countryNames.map((names) => names.of(code)!)),
    ]);
    zones.push({ name, titles, keywords: [...keywords] });
  }
  return zones;
}

let named: Promise<ZoneNames[]> | undefined;

export async function listZones(locale: Locale, now: Instant): Promise<ListedZone[]> {
  return (await (named ??= nameZones())).map(({ name, titles, keywords }) => ({
    name,
    title: titles[locale],
    offsetMin: 0 - moment.tz.zone(name)!.utcOffset(now),
    keywords,
  }));
}
