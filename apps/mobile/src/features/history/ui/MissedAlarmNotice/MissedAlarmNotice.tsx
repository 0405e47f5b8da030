import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useHistory } from '@/hooks/useHistory';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useNow } from '@/hooks/useNow';
import { usePreferences } from '@/store/preferences';
import { Notice } from '@/ui/Notice';

import { findAlarmToMention } from '../../lib/findAlarmToMention';
import { useRunWords } from '../../lib/useRunWords';

function markMentioned(mentionedAlarm: string): void {
  usePreferences.setState({ mentionedAlarm });
}

/** Mentions a missed or unanswered alarm until the sleeper closes it or leaves the screen. */
export function MissedAlarmNotice(): ReactElement | null {
  const { t } = useTranslation();
  const wordsOf = useRunWords();
  const run = findAlarmToMention(useHistory().data ?? [], useNow());
  const mentioned = usePreferences((preferences) => preferences.mentionedAlarm);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const key = run && `${run.at} ${run.outcome}`;

  useEffect(() => {
    if (key && isFocused && isForeground) return () => markMentioned(key);
  }, [key, isFocused, isForeground]);

  if (!run || !key || key === mentioned) return null;
  const { title, detail } = wordsOf(run);
  return (
    <Notice
      tone="caution"
      icon="bell-off"
      title={title}
      message={detail}
      action={{ label: t('history.dismiss'), onPress: () => markMentioned(key) }}
    />
  );
}
