import { shiftDate, type LocalDate } from '@smart-mattress/domain';
import { router } from 'expo-router';

export function reportLink(night: LocalDate): string {
  return `/report?night=${night}`;
}

export function openReport(night: LocalDate): void {
  router.navigate(reportLink(night));
}

export function commentLink(night: LocalDate): string {
  return `/coach?night=${night}`;
}

/** Undefined unless a link's parameter is a real calendar date. */
export function linkedDate(text: unknown): LocalDate | undefined {
  if (typeof text !== 'string' || Number.isNaN(Date.parse(text))) return undefined;
  return /^\d{4}-\d\d-\d\d$/.test(text) && shiftDate(text, 0) === text ? text : undefined;
}
