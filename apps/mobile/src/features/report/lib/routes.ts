import type { SessionSummary } from '@smart-mattress/contract';
import type { LocalDate } from '@smart-mattress/domain';
import { router } from 'expo-router';

/** Over the week or month, so that going back finds that as it was. */
export function openNightOverTrend(night: LocalDate): void {
  router.navigate({ pathname: '/night', params: { night } });
}

export function openCorrection({ nightOf, id }: SessionSummary): void {
  router.navigate({ pathname: '/correct', params: { night: nightOf, session: id } });
}
