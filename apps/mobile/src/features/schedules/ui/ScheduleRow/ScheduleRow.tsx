import { isActive } from '@smart-mattress/domain';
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
import type { Plans } from '../../lib/usePlans';
import { useScheduleActions } from '../../lib/useScheduleActions';
import { useWording } from '../../lib/useWording';
import { SwipeToDelete } from '../SwipeToDelete';
import { SyncBadge } from '../SyncBadge';
import { styles } from './ScheduleRow.styles';

interface IScheduleRowProps {
  item: ScheduleItem;
  plans: Plans;
}

export function ScheduleRow({ item, plans }: IScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const words = useWording(plans);
  const actions = useScheduleActions(plans);
  const isSwiping = useRef(false);
  const { mattress, now } = plans;
  const isOn = isActive(item, mattress.utcOffsets, now);

  return (
    <SwipeToDelete
      onDelete={() => actions.remove(item)}
      onSwiping={(value) => (isSwiping.current = value)}
    >
      <Card style={styles.card}>
        <Tappable
          accessibilityHint={t(`schedules.type.${item.type}`)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => actions.remove(item)}
          onPress={() => isSwiping.current || openEditor(item.id)}
          style={styles.body}
        >
          <AppText variant="headline" tone={isOn ? 'ink' : 'soft'}>
            {item.time}
          </AppText>
          <AppText variant="note" tone="soft">
            {words.details(item)}
          </AppText>
          <SyncBadge state={item.state} />
          {item.state === 'pending' && !mattress.online && (
            <AppText variant="note" tone="caution">
              {t('schedules.state.wifiNote')}
            </AppText>
          )}
        </Tappable>
        <View style={styles.toggle}>
          <Toggle
            label={words.name(item)}
            value={isOn}
            onChange={(enabled) => isSwiping.current || actions.setEnabled(item, enabled)}
          />
        </View>
        {item.state === 'error' && (
          <Notice
            tone="problem"
            message={t('schedules.state.mattressRefused', { reason: item.saved?.syncError ?? '' })}
            action={{ label: t('common.retry'), onPress: () => actions.insist(item) }}
            style={styles.problem}
          />
        )}
      </Card>
    </SwipeToDelete>
  );
}
