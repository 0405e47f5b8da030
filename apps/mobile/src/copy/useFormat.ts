import type { Locale } from '@smart-mattress/contract';
import { useTranslation } from 'react-i18next';

import { FORMATS, type IFormat } from './formats';
import { i18n } from './i18n';

export function useLocale(): Locale {
  return useTranslation(undefined, { i18n }).i18n.language === 'ja' ? 'ja' : 'en';
}

export function useFormat(): IFormat {
  return FORMATS[useLocale()];
}
