import type { Locale } from '@smart-mattress/contract';
import { createInstance } from 'i18next';

import { phoneLanguages } from '@/platform/phoneLanguages';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the phone's preferred languages that the app speaks. */
export function phoneLocale(): Locale {
  return phoneLanguages().find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export const i18n = createInstance();

// In a browser, screen readers and the choice of kanji forms follow the document's language.
i18n.on('languageChanged', (language) => {
  if (typeof document !== 'undefined') document.documentElement.lang = language;
});

void i18n.init({
  // Getters, so that the start loads only the language in use.
  resources: {
    get en() {
      return { translation: en };
    },
    get ja() {
      return { translation: ja };
    },
  },
  lng: phoneLocale(),
  fallbackLng: 'en',
  initAsync: false,
  // React draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function toLocale(language: string): Locale {
  return language === 'ja' ? 'ja' : 'en';
}

export function readLocale(): Locale {
  return toLocale(i18n.language);
}

export function setLanguage(locale: Locale): void {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}
