import { MAX_NAME_LENGTH, normalizeTimeZone } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useTranslation } from '@/copy';
import { useChangeZone } from '@/hooks/useDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { useMattress } from '@/hooks/useMattress';
import { useSaveEdit } from '@/hooks/useOutbox';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { deviceEdits } from '@/store/deviceEdits';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { Notice } from '@/ui/Notice';

export type EditedDetail = 'name' | 'timeZone';

interface IMattressDetailsEditorProps {
  detail: EditedDetail;
  current: string;
  onClose: () => void;
}

export function MattressDetailsEditor({
  detail,
  current,
  onClose,
}: IMattressDetailsEditorProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { control, handleSubmit } = useForm({ defaultValues: { typed: current } });
  const { linkId } = useMattress();
  const changeZone = useChangeZone();
  const rename = useSaveEdit(deviceEdits);
  const isZone = detail === 'timeZone';
  const { isPending, error } = isZone ? changeZone : rename;
  const phoneZone = phoneTimeZone();
  const invalid = t(`settings.${detail}Invalid`, { max: MAX_NAME_LENGTH });

  const clean = (typed: string): string => (isZone ? normalizeTimeZone(typed) : typed.trim());
  const save = (typed: string): void =>
    isZone
      ? changeZone.mutate(clean(typed), { onSuccess: onClose })
      : rename.mutate({ name: clean(typed), linkId }, { onSuccess: onClose });
  const submit = handleSubmit(({ typed }) => save(typed));

  return (
    <BottomSheet visible title={t('settings.mattress')} busy={isPending} onClose={onClose}>
      <FormField
        control={control}
        name="typed"
        label={t(`settings.${detail}`)}
        hint={isZone ? t('settings.timeZoneHint') : undefined}
        validate={(typed) =>
          (clean(typed) !== '' && clean(typed).length <= MAX_NAME_LENGTH) || invalid
        }
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {error && <Notice tone="problem" message={errorText(error, { invalid_request: invalid })} />}
      <Button label={t('common.save')} busy={isPending} onPress={() => void submit()} />
      {isZone && phoneZone !== undefined && phoneZone !== current && (
        <Button
          label={t('settings.usePhoneZone', { zone: phoneZone })}
          variant="outline"
          onPress={() => save(phoneZone)}
        />
      )}
    </BottomSheet>
  );
}
