import type { LocalDate } from '@smart-mattress/domain';
import { router } from 'expo-router';

/** With no id, for a new schedule. */
export function openEditor(id?: string): void {
  router.navigate({ pathname: '/schedule', params: id === undefined ? {} : { id } });
}

export function openNewOneOff(date: LocalDate): void {
  router.navigate({ pathname: '/schedule', params: { date } });
}

export function openScheduleList(): void {
  router.navigate('/schedules');
}
