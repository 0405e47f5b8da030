export interface IAnnouncementProps {
  text: string;
  /** Speaks the first text too, and not only a change of it. */
  isAlert?: boolean;
}
