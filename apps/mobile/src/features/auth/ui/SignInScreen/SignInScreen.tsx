import { EMAIL_PATTERN, normalizeEmail } from '@smart-mattress/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { LanguageChoice } from '@/features/common/ui/LanguageChoice';
import { MakerPageButton } from '@/features/link/ui/MakerPageButton';
import { useErrorText } from '@/hooks/useErrorText';
import { signIn, useAuth } from '@/store/auth';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

import { styles } from './SignInScreen.styles';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const hasExpired = useAuth((auth) => auth.hasExpired);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  const submit = handleSubmit(({ email, password }) => {
    if (!isPending) mutate({ email: normalizeEmail(email), password });
  });

  return (
    <Page headerless centered>
      <View style={styles.welcome}>
        <BrandMark size={72} />
        <AppText variant="headline" heading={1} centered>
          {t('common.appName')}
        </AppText>
        <AppText tone="soft" centered>
          {t('auth.welcome')}
        </AppText>
      </View>
      {hasExpired && <Notice message={t('auth.expired')} />}
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        validate={(typed) => EMAIL_PATTERN.test(normalizeEmail(typed)) || t('auth.emailInvalid')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        validate={(typed) => typed !== '' || t('auth.passwordMissing')}
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {error && <Notice tone="problem" message={errorText(error)} />}
      <Button label={t('auth.title')} busy={isPending} onPress={() => void submit()} />
      <MakerPageButton page="passwordReset" />
      <View style={styles.note}>
        <AppText variant="note" tone="soft" centered>
          {t('auth.joinNote')}
        </AppText>
        <MakerPageButton page="join" />
        <MakerPageButton page="help" />
      </View>
      <LanguageChoice />
    </Page>
  );
}
