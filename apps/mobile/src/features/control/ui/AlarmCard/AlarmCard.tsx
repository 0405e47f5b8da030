import type { ReactElement } from 'react';

import { useAlarmState } from '../../lib/useAlarmState';
import { AlarmCardBody } from './-Body';

interface IAlarmCardProps {
  /** For a card inside a page, which has gutters of its own. */
  inPage?: boolean;
}

/** Keeps an alarm that is under way in view whenever the ringing screen does not. */
export function AlarmCard({ inPage = false }: IAlarmCardProps): ReactElement | null {
  const state = useAlarmState();
  return state && <AlarmCardBody state={state} inPage={inPage} />;
}
