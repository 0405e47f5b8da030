import type { TimeOfDay } from '@smart-mattress/domain';

export interface ITimeFieldProps {
  /** Read by screen readers, never shown. */
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}
