import type { MakerPages } from '@smart-mattress/contract';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useTranslation } from '@/copy';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

import { useMakerPages } from '../../lib/useMakerPages';

/** Opens a page of the maker's website. Shows only when the server has its address. */
export function MakerPageButton({ page }: { page: keyof MakerPages }): ReactElement | null {
  const { t } = useTranslation();
  const url = useMakerPages()?.[page];
  if (!url) return null;
  const open = (): Promise<unknown> =>
    Linking.openURL(url).catch(() => showToast({ message: t('auth.pages.notOpened', { url }) }));
  return (
    <Button
      role="link"
      variant="quiet"
      icon="external-link"
      label={t(`auth.pages.${page}`)}
      onPress={() => void open()}
    />
  );
}
