import {
  findHeadStart,
  MAX_NAME_LENGTH,
  MAX_WISH_POINTS,
  MAX_WISHES,
  normalizeName,
  parsePoints,
  suggestWishPoints,
} from '@smart-mattress/domain';
import type { FilledWish, Tally } from '@smart-mattress/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFormat, useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { FormField } from '@/ui/FormField';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Toggle } from '@/ui/Toggle';

import { usePointsText } from '../../lib/usePointsText';
import { useSavingsClock } from '../../lib/useSavingsClock';
import { useWishActions } from '../../lib/useWishActions';
import { WishSuggestions } from './-Suggestions';

interface IWishEditorProps {
  wish: FilledWish | 'new';
  /** All of the account's, oldest first. */
  wishes: readonly FilledWish[];
  tally: Tally;
  onClose: () => void;
}

export function WishEditor({ wish, wishes, tally, onClose }: IWishEditorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pointsText = usePointsText();
  const errorText = useErrorText();
  const { today, tonight } = useSavingsClock();
  const { save, remove, isPending, error } = useWishActions(onClose);
  const stored = wish === 'new' ? null : wish;
  const opened = { name: stored?.name ?? '', points: String(stored?.points ?? '') };
  const { control, handleSubmit, reset } = useForm({ defaultValues: opened });
  const [typedName, typedPoints] = useWatch({ control, name: ['name', 'points'] });
  const [id] = useState(() => stored?.id ?? randomUUID());
  const [pickCount, setPickCount] = useState(0);
  const [takesHeadStart, setTakesHeadStart] = useState(false);

  const previous = wishes.at(-1);
  const headStart = !stored && previous ? findHeadStart(previous, tally) : null;
  const headStartLabel = t('savings.wish.headStart', {
    points: pointsText(headStart?.points ?? 0),
  });
  const from = stored?.from ?? (takesHeadStart && headStart ? headStart.from : tonight);
  const isFull = wishes.filter((other) => other.id !== id).length >= MAX_WISHES;
  const isChanged = typedName !== opened.name || typedPoints !== opened.points;
  const submit = handleSubmit(({ name, points }) =>
    save({ id, name: normalizeName(name), points: parsePoints(points, MAX_WISH_POINTS)!, from }),
  );

  function validateName(typed: string): true | string {
    const { length } = [...normalizeName(typed)];
    if (length === 0) return t('savings.wish.noName');
    return (
      length <= MAX_NAME_LENGTH || t('savings.wish.longName', { max: MAX_NAME_LENGTH, length })
    );
  }

  function pickPoints(points: number): void {
    reset({ name: typedName, points: String(points) });
    // The input is uncontrolled, so it takes a new text only by starting again.
    setPickCount(pickCount + 1);
  }

  return (
    <BottomSheet
      title={t(stored ? 'savings.wish.change' : 'savings.wish.make')}
      hasUnsavedText={isChanged}
      onClose={onClose}
    >
      {isFull && <Notice tone="caution" message={t('savings.wish.full', { max: MAX_WISHES })} />}
      <FormField
        control={control}
        name="name"
        label={t('savings.wish.name')}
        placeholder={t('savings.wish.example')}
        validate={validateName}
        autoCapitalize="sentences"
        autoCorrect
      />
      <FormField
        key={pickCount}
        control={control}
        name="points"
        label={t('savings.wish.points')}
        hint={t('savings.wish.countsFrom', { date: format.datesSeenFrom(from, from, today) })}
        validate={(typed) =>
          parsePoints(typed, MAX_WISH_POINTS) !== null ||
          t('savings.wish.invalidPoints', { max: format.number(MAX_WISH_POINTS) })
        }
        inputMode="numeric"
        enterKeyHint="done"
      />
      <WishSuggestions
        suggestions={suggestWishPoints(tally)}
        chosen={parsePoints(typedPoints, MAX_WISH_POINTS)}
        onPick={pickPoints}
      />
      {headStart && (
        <ListRow
          title={headStartLabel}
          trailing={
            <Toggle label={headStartLabel} value={takesHeadStart} onChange={setTakesHeadStart} />
          }
        />
      )}
      {error && <Notice tone="problem" message={errorText(error)} />}
      <Button
        label={t('common.save')}
        busy={isPending}
        disabled={isFull}
        onPress={() => void submit()}
      />
      {stored && (
        <Button variant="quiet" label={t('savings.wish.delete')} onPress={() => remove(stored)} />
      )}
    </BottomSheet>
  );
}
