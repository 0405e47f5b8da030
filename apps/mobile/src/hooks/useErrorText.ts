import { ApiError } from '@/api/ApiError';
import { useTranslation } from '@/copy';
import { NotStoredError } from '@/storage/outbox';

/** Words that a screen has for a code, where it knows the cause better. */
type OwnWords = Partial<Record<ApiError['code'], string>>;

/** What to tell the sleeper about a failure, in their language where the code is known. */
export function useErrorText(): (error: unknown, own?: OwnWords) => string {
  const { t } = useTranslation();
  return (error, own) =>
    error instanceof ApiError
      ? (own?.[error.code] ?? t(`errors.${error.code}`, { defaultValue: error.message }))
      : t(error instanceof NotStoredError ? 'errors.notStored' : 'errors.internal');
}
