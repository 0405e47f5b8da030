import type { WishSuggestion } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { ChipTabs } from '@/ui/ChipTabs';

interface IWishSuggestionsProps {
  suggestions: readonly WishSuggestion[];
  chosen: number | null;
  onPick: (points: number) => void;
}

export function WishSuggestions({
  suggestions,
  chosen,
  onPick,
}: IWishSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(suggestions[0]?.span ? 'savings.wish.atPace' : 'savings.wish.toBegin');
  const options = suggestions.map(({ points, span }) => ({
    value: points,
    label: format.number(points) + (span ? `\n${t(`savings.wish.spans.${span}`)}` : ''),
  }));
  return (
    <>
      <AppText variant="noteStrong" tone="soft" aria-hidden>
        {label}
      </AppText>
      <ChipTabs
        kind="choice"
        label={label}
        options={options}
        value={chosen ?? 0}
        onChange={onPick}
      />
    </>
  );
}
