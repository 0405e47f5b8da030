import DateTimePicker from '@react-native-community/datetimepicker';
import type { LocalDate } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useLocale, useTranslation } from '@/copy';
import { usePalette } from '@/theme';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { PICKER_LOCALES } from '../pickerClock';
import { DateFace } from './-DateFace';
import type { IDateFieldProps } from './DateField.typings';
import { datePickerProps } from './datePickerProps';

/** The calendar reports a date while months are being turned too, so the choice waits for Done. */
export function DateField(props: IDateFieldProps): ReactElement {
  const palette = usePalette();
  const locale = useLocale();
  const { t } = useTranslation();
  const [draft, setDraft] = useState<LocalDate | null>(null);
  const value = draft ?? props.value;

  function confirm(): void {
    setDraft(null);
    props.onChange(value);
  }

  return (
    <>
      <DateFace field={props} onPress={() => setDraft(props.value)} />
      {draft !== null && (
        <BottomSheet title={props.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...datePickerProps({ ...props, value, onChange: setDraft })}
            accessibilityLabel={props.label}
            display="inline"
            locale={PICKER_LOCALES[locale]}
            accentColor={palette.accent}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={confirm} />
        </BottomSheet>
      )}
    </>
  );
}
