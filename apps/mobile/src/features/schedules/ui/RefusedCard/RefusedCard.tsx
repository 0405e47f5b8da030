import type { IdentifiedSchedule, ScheduleFields } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import type { EditRefusal } from '@/storage/outbox';
import { Announcement } from '@/ui/Announcement';
import { AppText } from '@/ui/AppText';
import type { IAction } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { UNSAVED } from '../../lib/outbox/edits';
import type { ScheduleItem } from '../../lib/outbox/scheduleItems';
import { openEditor } from '../../lib/routes';
import { useScheduleWords } from '../../lib/useScheduleWords';
import { ButtonRow } from '../ButtonRow';
import { SyncBadge } from '../SyncBadge';
import { useStyles } from './RefusedCard.styles';

interface IRefusedCardProps {
  item: ScheduleItem;
  refusal: EditRefusal;
  /** The schedule that the refusal names, if it still exists. */
  other: IdentifiedSchedule | undefined;
  onResend: () => Promise<unknown>;
  onAddAgain: () => Promise<unknown>;
  onDiscard: () => Promise<unknown>;
}

/** An edit that the server refused. It replaces the schedule's row until the sleeper decides. */
export function RefusedCard({
  item,
  refusal,
  other,
  onResend,
  onAddAgain,
  onDiscard,
}: IRefusedCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  const [isDeciding, setIsDeciding] = useState(false);
  const { code, message } = refusal;
  const { saved } = item;
  const isGone = saved === null && item.revision !== UNSAVED;
  const isConflict = code === 'stale_edit' && !isGone;
  const isDeleted = isGone || code === 'deleted';

  function reason(): string {
    if (isDeleted) return t('schedules.refusal.deletedElsewhere');
    if (isConflict) return t('schedules.refusal.changedElsewhere');
    return other && (code === 'schedule_duplicate' || code === 'heater_overlaps_alarm')
      ? words.refusal({ code, other, otherRun: null })
      : t(`errors.${code}`, { defaultValue: message });
  }

  function summary(schedule: ScheduleFields): string {
    return format.list(
      words.details(schedule),
      words.exceptions(schedule),
      !schedule.enabled && t('schedules.refusal.off'),
    );
  }

  function choice(label: string, decide: () => unknown): IAction {
    async function onPress(): Promise<void> {
      setIsDeciding(true);
      await decide();
      setIsDeciding(false);
    }
    return { label, onPress };
  }

  const canFix = !isDeleted && !isConflict;
  return (
    <Card role="alert" style={styles.card}>
      <Announcement text={`${words.name(item)}\n${reason()}`} isAlert />
      <View>
        <SyncBadge state="refused" />
        <AppText variant="figure">{words.name(item)}</AppText>
        <AppText variant="note" tone="soft">
          {summary(item)}
        </AppText>
      </View>
      <AppText tone="problem">{reason()}</AppText>
      {saved && (
        <AppText variant="note">
          {t('schedules.refusal.stands', {
            summary: format.list(words.name(saved), summary(saved)),
          })}
        </AppText>
      )}
      <ButtonRow
        disabled={isDeciding}
        actions={[
          isDeleted && choice(t('schedules.refusal.addAgain'), onAddAgain),
          isConflict && choice(t('schedules.refusal.keepMine'), onResend),
          canFix && choice(t('schedules.list.edit'), () => openEditor(item.id)),
          canFix && choice(t('common.retry'), onResend),
          choice(t(`schedules.refusal.${isConflict ? 'keepTheirs' : 'discard'}`), onDiscard),
        ]}
      />
    </Card>
  );
}
