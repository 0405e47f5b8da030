import { MAX_NAME_LENGTH } from '@smart-mattress/domain';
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
  const { control, handleSubmit } = useForm({ defaultValues: { name: current } });
  const { mutate, isPending, error } = useSaveEdit(deviceEdits);
  const submit = handleSubmit(({ name }) =>
    mutate({ name: name.trim(), linkId }, { onSuccess: onClose }),
  );

  return (
    <BottomSheet visible title={t('settings.mattress')} busy={isPending} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('settings.name')}
        validate={(typed) =>
          (typed.trim() !== '' && typed.trim().length <= MAX_NAME_LENGTH) ||
          t('settings.nameInvalid', { max: MAX_NAME_LENGTH })
        }
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {error && <Notice tone="problem" message={errorText(error)} />}
      <Button label={t('common.save')} busy={isPending} onPress={() => void submit()} />
    </BottomSheet>
  );
}
