import { useTellLanguage } from '@/features/settings/lib/useTellLanguage';
import { useDevice } from '@/hooks/useDevice';
import { useNightIndex } from '@/hooks/useNights';
import { useServerChanges } from '@/hooks/useServerChanges';

/** What goes on while anyone is signed in, whatever the screen. */
export function MemberWork(): null {
  useServerChanges();
  useDevice();
  useNightIndex();
  useTellLanguage();
  return null;
}
