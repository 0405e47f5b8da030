import type { NotificationPermission, Notifier, PhoneNotification } from './notifier.typings';

// A page cannot schedule a notification, so these are timers that last while it is open.
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();
const listeners = new Set<(path: string) => void>();

async function readPermission(): Promise<NotificationPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show({ id, title, body, path }: PhoneNotification): void {
  timers.delete(id);
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    listeners.forEach((listener) => listener(path));
  };
  shown.set(id, notification);
}

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
  shown.get(id)?.close();
}

export const notifier: Notifier = {
  readPermission,
  async askPermission() {
    if ('Notification' in window) await Notification.requestPermission();
    return readPermission();
  },
  isAlarmMuted: async () => false,
  openSystemSettings: null,
  async post(notification) {
    const { id, at } = notification;
    await cancel(id);
    if (at === undefined) show(notification);
    else timers.set(id, setTimeout(show, at - Date.now(), notification));
  },
  listScheduled: async () => [...timers.keys()],
  cancel,
  async dismissAll() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
