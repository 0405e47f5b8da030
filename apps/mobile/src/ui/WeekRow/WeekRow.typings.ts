import type { WashedTone } from '@/theme';

export interface IWeekDay {
  /** Read by screen readers in place of its lines. */
  label: string;
  /** A small line above `text`. */
  heading?: string;
  text: string;
  /** A small line below `text`. */
  note?: string;
  /** Fills the day with this colour. */
  tone?: WashedTone;
  disabled?: boolean;
}
