import { MINUTE_MS } from '@smart-mattress/domain';

import { ApiError } from '@/api/ApiError';
import { useTranslation } from '@/copy';
import { NotStoredError } from '@/storage/outbox';

/** Words that a screen has for a code, where it knows the cause better. */
type OwnWords = Partial<Record<ApiError['code'], string>>;

/** What to tell the sleeper about a failure, in their language where the code is known. */
export function useErrorText(): (error: unknown, own?: OwnWords) => string {
  const { t } = useTranslation();
  return (error, own) => {
    if (!(error instanceof ApiError))
      return t(error instanceof NotStoredError ? 'errors.notStored' : 'errors.internal');
    if (error.code === 'too_many_attempts' && error.retryAfterMs)
      return t('auth.lockedOut', { count: Math.ceil(error.retryAfterMs / MINUTE_MS) });
    return own?.[error.code] ?? t(`errors.${error.code}`, { defaultValue: error.message });
  };
}
