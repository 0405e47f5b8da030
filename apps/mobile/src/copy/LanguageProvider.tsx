import type { Locale } from '@smart-mattress/contract';
import type { TFunction } from 'i18next';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';

import { FORMATS, type IFormat } from './formats';
import { i18n, readLocale, toLocale } from './i18n';

interface ILanguage {
  t: TFunction;
  locale: Locale;
}

const LanguageContext = createContext<ILanguage | null>(null);

/** Follows i18next once for the whole app. Its own hook is too slow for every row and label. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n: current } = useI18next('translation', { i18n });
  const locale = toLocale(current.language);
  return <LanguageContext value={{ t, locale }}>{children}</LanguageContext>;
}

export function useTranslation(): ILanguage {
  // After a crash of the root layout, its screen stands outside the provider.
  return use(LanguageContext) ?? { t: i18n.t, locale: readLocale() };
}

export function useLocale(): Locale {
  return useTranslation().locale;
}

export function useFormat(): IFormat {
  return FORMATS[useLocale()];
}
