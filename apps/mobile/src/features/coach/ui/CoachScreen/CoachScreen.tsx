import { toWallTime } from '@smart-mattress/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { linkedDate } from '@/features/common/lib/nightLinks';
import { useErrorText } from '@/hooks/useErrorText';
import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListPage } from '@/ui/ListPage';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

import { useCommentList, useLatestComments } from '../../lib/useComments';
import { CommentCard } from '../CommentCard';
import { styles } from './CoachScreen.styles';

export function CoachScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const refreshAll = useRefreshAll();

  const { date: today } = toWallTime(useMattress().utcOffsets, useNow());
  const night = linkedDate(useLocalSearchParams().night);
  const latest = useLatestComments().data;
  // An older night starts the list, so that reaching it takes one page however old it is.
  const isOlder =
    night !== undefined && (!latest || latest.comments.some(({ nightOf }) => nightOf > night));
  const list = useCommentList(isOlder ? night : undefined);

  const pending = latest?.pendingNights ?? [];
  const isOnItsWay = isOlder ? pending.includes(night) : pending.length > 0;
  const isMissing =
    night !== undefined &&
    list.isSuccess &&
    list.data[0]?.nightOf !== night &&
    !pending.includes(night);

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
    if (list.isPending || list.isFetchingNextPage) return <Skeleton height={140} />;
    if (list.isError) {
      const retry = list.isFetchNextPageError ? list.fetchNextPage : list.refetch;
      return (
        <Notice
          tone="problem"
          message={errorText(list.error)}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
      );
    }
    if (list.data.length > 0) {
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
      data={list.data}
      keyExtractor={({ nightOf }) => nightOf}
      renderItem={({ item }) => (
        <CommentCard comment={item} isMarked={item.nightOf === night} today={today} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      onEndReached={() => list.hasNextPage && !list.isFetching && void list.fetchNextPage()}
      onRefresh={refreshAll}
    />
  );
}
