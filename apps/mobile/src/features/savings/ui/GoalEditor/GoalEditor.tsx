import { mostPointsIn, parsePoints, type SavingsMonth } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useFormat, useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { accountEdits } from '@/store/accountEdits';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { Notice } from '@/ui/Notice';

interface IGoalEditorProps {
  /** The month from which the goal will hold. */
  month: SavingsMonth;
  goal: number | null;
  suggested: number | null;
  onClose: () => void;
}

export function GoalEditor({ month, goal, suggested, onClose }: IGoalEditorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { typed: String(goal ?? suggested ?? '') },
  });
  const { mutate, isPending, error } = useSaveEdit(accountEdits);
  const save = (monthlyGoal: number | null): void =>
    mutate({ monthlyGoal }, { onSuccess: onClose });
  const most = mostPointsIn(month);
  const submit = handleSubmit(({ typed }) => save(parsePoints(typed, most)));
  const invalid = t('savings.goal.invalid', {
    most: format.number(most),
    month: format.month(month),
  });

  return (
    <BottomSheet
      title={t('savings.goal.title')}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="typed"
        label={t('savings.goal.label')}
        hint={t('savings.goal.hint')}
        validate={(typed) => parsePoints(typed, most) !== null || invalid}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {error && <Notice tone="problem" message={errorText(error)} />}
      <Button label={t('common.save')} busy={isPending} onPress={() => void submit()} />
      {goal !== null && suggested !== null && suggested !== goal && (
        <Button
          variant="outline"
          label={t('savings.goal.useSuggested', { goal: format.number(suggested) })}
          onPress={() => save(suggested)}
        />
      )}
      {goal !== null && (
        <Button variant="quiet" label={t('savings.goal.remove')} onPress={() => save(null)} />
      )}
    </BottomSheet>
  );
}
