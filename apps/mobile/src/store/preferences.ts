import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale, PushToken } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The savings that the sleeper had when they last looked. */
export interface SavingsSeen {
  balance: number;
  /** The points of each night from `since` on. */
  nights: Record<LocalDate, number>;
  since: LocalDate;
  /** By id, whether each wish had been seen as reached. */
  wishes?: Record<string, boolean>;
}

/** Forgotten on signing out. */
interface SignInPreferences {
  savingsSeen: SavingsSeen | null;
  pushToken: PushToken | null;
  /** The set time and outcome of the last missed alarm that Home has mentioned. */
  mentionedAlarm: string | null;
  /** The ids of the notifications posted for alarms that the mattress still lacks. */
  announcedAlarms: string[];
}

/** Kept until another account signs in. */
interface AccountPreferences extends SignInPreferences {
  /** The offer of alarm notifications, which is made once. */
  alarmOffer: 'unmade' | 'open' | 'answered';
  /** What the sleeper asked for; the system may still refuse it. */
  notifications: { alarm: boolean; report: boolean };
  /** The last morning whose check-in was opened as a sheet. */
  checkInSheetDate: LocalDate | null;
}

interface Preferences extends AccountPreferences {
  /** The account that signed in last. */
  accountId: string | null;
  /** Null follows the phone. */
  language: Locale | null;
  /** How far the server's clock is ahead of the phone's, in milliseconds. */
  clockSkew: number;
  /** The last morning whose check-in each account answered or skipped. */
  checkInDates: Record<string, string>;
}

const SIGN_IN_DEFAULTS: SignInPreferences = {
  savingsSeen: null,
  pushToken: null,
  mentionedAlarm: null,
  announcedAlarms: [],
};
const ACCOUNT_DEFAULTS: AccountPreferences = {
  ...SIGN_IN_DEFAULTS,
  alarmOffer: 'unmade',
  notifications: { alarm: false, report: false },
  checkInSheetDate: null,
};

/** What only this phone knows, and the server could not give again. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      ...ACCOUNT_DEFAULTS,
      accountId: null,
      language: null,
      clockSkew: 0,
      checkInDates: {},
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function switchPreferencesTo(accountId: string): void {
  const before = usePreferences.getState().accountId;
  if (before === accountId) return;
  usePreferences.setState(before === null ? { accountId } : { ...ACCOUNT_DEFAULTS, accountId });
}

export function forgetSignInPreferences(): void {
  usePreferences.setState(SIGN_IN_DEFAULTS);
}
