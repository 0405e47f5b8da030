import type { ReactElement } from 'react';

import { usePlans } from '../../lib/usePlans';
import { UnreadList } from '../UnreadList';
import { UpNextRuns } from './-Runs';
import { UpNextWarnings } from './-Warnings';

/** Home's next warm-up and next alarm, with whatever stands in their way. */
export function UpNextCard(): ReactElement {
  const plans = usePlans();
  if (!plans) return <UnreadList height={150} />;
  return (
    <>
      <UpNextWarnings plans={plans} />
      <UpNextRuns plans={plans} />
    </>
  );
}
