import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@smart-mattress/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Null follows the phone. */
  language: Locale | null;
  /** How far the server's clock is ahead of the phone's, in milliseconds. */
  clockSkew: number;
  /** The last date on which each account was offered the check-in. */
  checkInDates: Record<string, string>;
  /** What the sleeper asked for; the system may still refuse it. */
  notifications: { alarm: boolean; report: boolean };
}

/** What this phone remembers whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      clockSkew: 0,
      checkInDates: {},
      notifications: { alarm: false, report: false },
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
