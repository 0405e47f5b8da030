import { toIso, type LocalDate, type TimeOfDay } from '@smart-mattress/domain';

/**
 * Native pickers deal in instants. Pinned to a zone with no clock changes, what they show is what
 * we store, wherever the phone is. Both platforms know UTC by this name.
 */
export const PICKER_ZONE = 'GMT';

/** Both give iOS a 24-hour clock and the Gregorian calendar, whatever the phone is set to. */
export const PICKER_LOCALES = { en: 'en_GB', ja: 'ja_JP' } as const;

export function toPicker(date: LocalDate, time: TimeOfDay): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function fromPicker(picked: Date): { date: LocalDate; time: TimeOfDay } {
  const iso = toIso(picked.getTime());
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}
