import { getCalendars } from 'expo-localization';

/** The IANA name of the phone's zone, where the system tells it. */
export function phoneTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
