import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

let known: { zone: string | undefined } | undefined;
AppState.addEventListener('change', () => (known = undefined));

/** The IANA name of the phone's zone. Asking is slow, so it is asked once each time the app is opened. */
export function phoneTimeZone(): string | undefined {
  return (known ??= { zone: getCalendars()[0].timeZone ?? undefined }).zone;
}
