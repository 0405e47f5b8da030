import type { Device } from '@smart-mattress/contract';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useShiftedRunNotes } from '@/features/schedules/lib/useShiftedRunNotes';
import { useZoneErrorText } from '@/features/schedules/lib/useZoneErrorText';
import { useChangeZone } from '@/hooks/useDevice';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { MattressDetailsZoneList } from '../-ZoneList';

interface IMattressDetailsZoneSheetProps {
  current: string;
  onClose: () => void;
}

/** A choice is saved in a second step, since a stray tap would move every alarm. */
export function MattressDetailsZoneSheet({
  current,
  onClose,
}: IMattressDetailsZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useZoneErrorText();
  const [zone, setZone] = useState<string | null>(null);
  const describeShiftedRuns = useShiftedRunNotes();
  const [notes, setNotes] = useState<string[]>([]);
  const { mutate, reset, isPending, error } = useChangeZone();

  function choose(chosen: string | null): void {
    reset();
    setZone(chosen);
  }

  function showNotesOrClose(changed: Device): void {
    const shifted = describeShiftedRuns(changed);
    if (shifted.length > 0) setNotes(shifted);
    else onClose();
  }

  if (zone !== null && notes.length > 0) {
    return (
      <BottomSheet title={t('settings.timeZone')} onClose={onClose}>
        <AppText>{t('settings.zoneChanged', { zone })}</AppText>
        {notes.map((note) => (
          <Notice key={note} tone="caution" message={note} />
        ))}
        <Button label={t('common.done')} onPress={onClose} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={t('settings.timeZone')} busy={isPending} onClose={onClose}>
      {zone === null ? (
        <MattressDetailsZoneList current={current} onChoose={choose} />
      ) : (
        <>
          <AppText variant="sentenceStrong">{zone}</AppText>
          <AppText>{t('settings.zoneChangeNote')}</AppText>
          <AppText variant="note" tone="soft">
            {t('settings.zoneWeeklyNote')}
          </AppText>
          {error && <Notice tone="problem" message={errorText(error)} />}
          <Button
            label={t('common.save')}
            busy={isPending}
            onPress={() => mutate(zone, { onSuccess: showNotesOrClose })}
          />
          <Button
            label={t('settings.zoneChooseAnother')}
            variant="quiet"
            disabled={isPending}
            onPress={() => choose(null)}
          />
        </>
      )}
    </BottomSheet>
  );
}
