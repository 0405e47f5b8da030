import type { ReactElement } from 'react';

import { useLocale, useTranslation } from '@/copy';
import { usePreferences } from '@/store/preferences';
import { ChipTabs } from '@/ui/ChipTabs';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipTabs
      kind="choice"
      label={t('settings.language')}
      options={LANGUAGES}
      value={useLocale()}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
