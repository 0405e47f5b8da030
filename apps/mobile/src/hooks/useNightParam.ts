import { toIso, type LocalDate } from '@smart-mattress/domain';
import { useLocalSearchParams } from 'expo-router';

/** The route's `?night=`, if it is a real date. Anyone can type a link. */
export function useNightParam(): LocalDate | undefined {
  const { night } = useLocalSearchParams<{ night?: string }>();
  if (typeof night !== 'string' || !/^2\d{3}-\d\d-\d\d$/.test(night)) return undefined;
  const instant = Date.parse(night);
  return !Number.isNaN(instant) && toIso(instant).startsWith(night) ? night : undefined;
}
