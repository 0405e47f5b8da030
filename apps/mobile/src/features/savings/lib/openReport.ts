import type { LocalDate } from '@smart-mattress/domain';
import { router } from 'expo-router';

export function openReport(night: LocalDate): void {
  router.navigate(`/report?night=${night}`);
}
