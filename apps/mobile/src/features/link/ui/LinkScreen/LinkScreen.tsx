import { normalizeCode, PAIRING_CODE_PATTERN, SERIAL_PATTERN } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useTranslation } from '@/copy';
import { SignOutButton } from '@/features/common/ui/SignOutButton';
import { useErrorText } from '@/hooks/useErrorText';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

import { useClaim } from '../../lib/useClaim';
import { MakerPageButton } from '../MakerPageButton';
import { PastReportsButton } from '../PastReportsButton';

export function LinkScreen(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { serial: '', pairingCode: '' },
  });
  const { mutate, isPending, error } = useClaim();
  const submit = handleSubmit((typed) => {
    if (!isPending) mutate(typed);
  });

  return (
    <Page headerless centered>
      <BrandMark size={56} />
      <AppText variant="headline" heading={1}>
        {t('link.title')}
      </AppText>
      <AppText tone="soft">{t('link.intro')}</AppText>
      <FormField
        control={control}
        name="serial"
        label={t('link.serial')}
        hint={t('link.serialHint')}
        validate={(typed) => SERIAL_PATTERN.test(normalizeCode(typed)) || t('link.serialInvalid')}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('pairingCode')}
      />
      <FormField
        control={control}
        name="pairingCode"
        label={t('link.code')}
        hint={t('link.codeHint')}
        validate={(typed) =>
          PAIRING_CODE_PATTERN.test(normalizeCode(typed)) || t('link.codeInvalid')
        }
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {error && (
        <Notice
          tone="problem"
          message={errorText(error, { already_linked: t('link.alreadyLinked') })}
        />
      )}
      <Button label={t('link.submit')} busy={isPending} onPress={() => void submit()} />
      <PastReportsButton label={t('link.pastReports')} />
      <MakerPageButton page="help" />
      <SignOutButton />
    </Page>
  );
}
