export interface IWeekDay {
  /** Read by screen readers in place of the two lines. */
  label: string;
  /** A small line above `text`. */
  heading?: string;
  text: string;
  disabled?: boolean;
}
