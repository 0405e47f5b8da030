import { useTranslation as useI18next, type UseTranslationResponse } from 'react-i18next';

import { i18n } from './i18n';

// Named outright: modules run on first use, so nothing else is sure to have set it up by now.
const OPTIONS = { i18n };

export function useTranslation(): UseTranslationResponse<'translation', undefined> {
  return useI18next('translation', OPTIONS);
}
