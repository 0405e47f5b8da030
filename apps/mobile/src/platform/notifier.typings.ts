export type NotificationKind = 'alarm' | 'report';
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PhoneNotification {
  /** A second notification with this id takes the place of the first. */
  id: string;
  /** `unsent` has no toggle in Settings. */
  kind: NotificationKind | 'unsent';
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** On the phone's own clock, in milliseconds; at once when left out. */
  at?: number;
}

/** The system's local notifications. */
export interface Notifier {
  readPermission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  /** Null where the app cannot open them. */
  openSystemSettings: (() => Promise<void>) | null;
  post(notification: PhoneNotification): Promise<void>;
  listScheduled(): Promise<string[]>;
  /** Also removes it once shown. */
  cancel(id: string): Promise<void>;
  /** Removes those already shown. */
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onOpen(listener: (path: string) => void): () => void;
}
