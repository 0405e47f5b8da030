import type { LocalDate } from '@smart-mattress/domain';

export interface IDateFieldProps {
  label: string;
  value: LocalDate;
  onChange: (value: LocalDate) => void;
  /** The first date that can be picked. */
  min?: LocalDate;
  /** The last date that can be picked. */
  max?: LocalDate;
  /** Shown in place of the formatted date. A list wraps between its parts, and keeps each whole. */
  text?: string | readonly string[];
  /** A form's labelled box, or just the date and a chevron, with the label only read aloud. */
  variant?: 'field' | 'inline';
}
