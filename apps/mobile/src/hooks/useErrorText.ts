import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';

/** What to tell the sleeper about a failure, in their language where the code is known. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) =>
    error instanceof ApiError
      ? t(`errors.${error.code}`, { defaultValue: error.message })
      : t('errors.internal');
}
