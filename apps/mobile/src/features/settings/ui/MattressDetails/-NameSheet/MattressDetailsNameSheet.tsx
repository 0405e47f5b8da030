import { MAX_NAME_LENGTH, normalizeName } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { deviceEdits } from '@/store/deviceEdits';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { Notice } from '@/ui/Notice';

interface IMattressDetailsNameSheetProps {
  current: string;
  linkId: string;
  onClose: () => void;
}

export function MattressDetailsNameSheet({
  current,
  linkId,
  onClose,
}: IMattressDetailsNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: current } });
  const { mutate, isPending, error } = useSaveEdit(deviceEdits);
  const submit = handleSubmit(({ name }) =>
    mutate({ name: normalizeName(name), linkId }, { onSuccess: onClose }),
  );

  function validateName(typed: string): true | string {
    const { length } = [...normalizeName(typed)];
    const fits = length > 0 && length <= MAX_NAME_LENGTH;
    return fits || t('settings.nameInvalid', { max: MAX_NAME_LENGTH });
  }

  return (
    <BottomSheet
      title={t('settings.mattress')}
      busy={isPending}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('settings.name')}
        validate={validateName}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {error && <Notice tone="problem" message={errorText(error)} />}
      <Button label={t('common.save')} busy={isPending} onPress={() => void submit()} />
    </BottomSheet>
  );
}
