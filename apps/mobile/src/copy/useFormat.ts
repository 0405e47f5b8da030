import type { Locale } from '@smart-mattress/contract';
import { useSyncExternalStore } from 'react';

import { FORMATS, type IFormat } from './formats';
import { i18n, readLocale } from './i18n';

function subscribe(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function useLocale(): Locale {
  return useSyncExternalStore(subscribe, readLocale);
}

export function useFormat(): IFormat {
  return FORMATS[useLocale()];
}
