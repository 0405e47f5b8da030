import { SLEEP_GOAL } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { accountEdits } from '@/store/accountEdits';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Divider';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';

import { useReportWords } from '../../lib/useReportWords';
import { styles } from './SleepGoalRow.styles';

/** The last row of a card: the sleep goal, and the sheet that changes it. */
export function SleepGoalRow({ goalMin }: { goalMin: number }): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const errorText = useErrorText();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenMin, setChosenMin] = useState(goalMin);
  const { mutate, isPending, error } = useSaveEdit(accountEdits);
  const label = t('report.goal.title');
  const close = (): void => setIsOpen(false);

  function open(): void {
    setChosenMin(goalMin);
    setIsOpen(true);
  }

  return (
    <View style={styles.footer}>
      <Divider />
      <ListRow title={label} value={format.duration(goalMin)} valueTone="ink" onPress={open} />
      {isOpen && (
        <BottomSheet title={label} onClose={close}>
          <AppText>{t('report.goal.about', { range: words.range('asleepMin') })}</AppText>
          <View style={styles.stepper}>
            <IconButton
              outlined
              icon="minus"
              label={t('common.decrease', { label })}
              disabled={chosenMin <= SLEEP_GOAL.min}
              onPress={() => setChosenMin(Math.max(SLEEP_GOAL.min, chosenMin - SLEEP_GOAL.step))}
            />
            <AppText variant="headline" centered aria-live="polite" style={styles.value}>
              {format.duration(chosenMin)}
            </AppText>
            <IconButton
              outlined
              icon="plus"
              label={t('common.increase', { label })}
              disabled={chosenMin >= SLEEP_GOAL.max}
              onPress={() => setChosenMin(Math.min(SLEEP_GOAL.max, chosenMin + SLEEP_GOAL.step))}
            />
          </View>
          {error && <Notice tone="problem" message={errorText(error)} />}
          <Button
            label={t('common.save')}
            busy={isPending}
            onPress={() => mutate({ sleepGoalMin: chosenMin }, { onSuccess: close })}
          />
        </BottomSheet>
      )}
    </View>
  );
}
