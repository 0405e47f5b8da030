export type NotificationKind = 'alarm' | 'report';
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PhoneNotification {
  /** A second notification with this id takes the place of the first. */
  id: string;
  /** The last two have no toggle in Settings. Only `alarm` and `unsent` make a sound. */
  kind: NotificationKind | 'unsent' | 'missing';
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** On the phone's own clock, in milliseconds; at once when left out. */
  at?: number;
}

export interface AlarmButtonPress {
  button: 'stop' | 'snooze';
  notification: Pick<PhoneNotification, 'id' | 'title'>;
}

/** The system's local notifications. */
export interface Notifier {
  readPermission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  /** Whether the system's settings silence or block an alarm's, though the app has permission. */
  isAlarmMuted(): Promise<boolean>;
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
