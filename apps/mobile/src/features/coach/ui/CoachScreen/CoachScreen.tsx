import { toWallTime } from '@smart-mattress/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { linkedDate } from '@/features/common/lib/nightLinks';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { useMattress } from '@/hooks/useMattress';
import { useNightIndex } from '@/hooks/useNightIndex';
import { useNow } from '@/hooks/useNow';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListPage } from '@/ui/ListPage';
import { Notice } from '@/ui/Notice';

import { useCommentList } from '../../lib/useComments';
import { CommentCard } from '../CommentCard';
import { styles } from './CoachScreen.styles';

export function CoachScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const refreshAll = useRefreshAll();

  const { date: today } = toWallTime(useMattress().utcOffsets, useNow());
  const night = linkedDate(useLocalSearchParams().night);
  const newestNight = useNightIndex().data?.newestNight ?? today;
  // An older night starts the list, so that reaching it takes one call however old it is.
  const isOlder = night !== undefined && night < newestNight;
  const { comments, pendingNights, oldestMonth, showMore } = useCommentList(
    isOlder ? night : newestNight,
  );

  const isOnItsWay = isOlder ? pendingNights.includes(night) : pendingNights.length > 0;
  const isMissing =
    night !== undefined &&
    (comments.length > 0 || oldestMonth?.isSuccess) &&
    comments[0]?.nightOf !== night &&
    !pendingNights.includes(night);

  const header = (
    <>
      {isOlder && (
        <Button
          label={t('coach.showNewest')}
          variant="outline"
          icon="arrow-up"
          onPress={() => router.setParams({ night: undefined })}
          style={styles.above}
        />
      )}
      {isOnItsWay && <Notice icon="clock" message={t('coach.onItsWay')} style={styles.above} />}
      {isMissing && (
        <Notice message={t('coach.noneFor', { night: format.night(night) })} style={styles.above} />
      )}
    </>
  );

  function renderFooter(): ReactElement | null {
    if (oldestMonth && !oldestMonth.data) return <Awaiting query={oldestMonth} height={140} />;
    if (comments.length > 0) {
      return (
        <AppText variant="note" tone="soft">
          {t('coach.notMedical')}
        </AppText>
      );
    }
    if (isOnItsWay || isMissing) return null;
    return (
      <EmptyState icon="message-circle" title={t('coach.emptyTitle')} message={t('coach.empty')} />
    );
  }

  return (
    <ListPage
      key={night}
      data={comments}
      keyExtractor={({ nightOf }) => nightOf}
      renderItem={({ item }) => (
        <CommentCard comment={item} isMarked={item.nightOf === night} today={today} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      onEndReached={showMore}
      onRefresh={refreshAll}
    />
  );
}
