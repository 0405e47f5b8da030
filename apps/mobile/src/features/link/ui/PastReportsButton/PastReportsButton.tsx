import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useNightIndex } from '@/hooks/useNightIndex';
import { Button } from '@/ui/Button';

/** Shows only when this phone has a night to read. */
export function PastReportsButton({ label }: { label: string }): ReactElement | null {
  if (!useNightIndex().data?.oldestNight) return null;
  return <Button label={label} variant="outline" onPress={() => router.push('/past-reports')} />;
}
