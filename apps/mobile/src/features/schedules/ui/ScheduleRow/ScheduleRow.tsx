import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Tappable } from '@/ui/Tappable';
import { Toggle } from '@/ui/Toggle';

import type { ScheduleItem } from '../../lib/outbox/scheduleItems';
import { openEditor } from '../../lib/routes';
import { useScheduleWords } from '../../lib/useScheduleWords';
import { SwipeToDelete } from '../SwipeToDelete';
import { SyncBadge } from '../SyncBadge';
import { styles } from './ScheduleRow.styles';

interface IScheduleRowProps {
  item: ScheduleItem;
  /** An alarm's colour on the calendar. */
  color: string | undefined;
  /** False also for a schedule whose last run has passed. */
  isOn: boolean;
  isMattressOnline: boolean;
  onToggle: (enabled: boolean) => void;
  onDelete: () => void;
  onResend: () => void;
}

export function ScheduleRow({
  item,
  color,
  isOn,
  isMattressOnline,
  onToggle,
  onDelete,
  onResend,
}: IScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const isSwiping = useRef(false);
  const exceptions = words.exceptions(item);

  return (
    <SwipeToDelete onDelete={onDelete} onSwiping={(value) => (isSwiping.current = value)}>
      <Card style={styles.card}>
        <Tappable
          accessibilityHint={t(`schedules.type.${item.type}`)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
          onPress={() => isSwiping.current || openEditor(item.id)}
          style={styles.body}
        >
          <View style={styles.heading}>
            {color && <View style={[styles.dot, { backgroundColor: color }]} />}
            <AppText variant="headline" tone={isOn ? 'ink' : 'soft'}>
              {item.time}
            </AppText>
            <SyncBadge state={item.state} />
          </View>
          <AppText variant="note" tone="soft">
            {words.details(item)}
          </AppText>
          {exceptions !== '' && <AppText variant="noteStrong">{exceptions}</AppText>}
          {item.state === 'unsupported' && (
            <AppText variant="note" tone="caution">
              {t('schedules.state.unsupportedNote')}
            </AppText>
          )}
          {item.state === 'pending' && !isMattressOnline && (
            <AppText variant="note" tone="caution">
              {t('schedules.state.wifiNote')}
            </AppText>
          )}
        </Tappable>
        <View style={styles.toggle}>
          <Toggle
            label={words.name(item)}
            value={isOn}
            onChange={(enabled) => isSwiping.current || onToggle(enabled)}
          />
        </View>
        {item.state === 'error' && (
          <Notice
            tone="problem"
            message={t('schedules.state.mattressRefused', { reason: item.saved?.syncError ?? '' })}
            action={{ label: t('common.retry'), onPress: onResend }}
            style={styles.problem}
          />
        )}
      </Card>
    </SwipeToDelete>
  );
}
