import type { PackedSession } from '@smart-mattress/contract';
import type { StageRun } from '@smart-mattress/domain';

export interface INightPlotProps {
  session: PackedSession;
  runs: readonly StageRun[];
  /** With the labels at the left. */
  width: number;
}
