import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { i18n } from '@/copy';

import type { NotificationPermission, Notifier, PhoneNotification } from './notifier.typings';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a notification without sound.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** These pass Sleep Focus: by morning it is too late to hear that an alarm was not sent. */
const isUrgent = (kind: PhoneNotification['kind']): boolean => kind !== 'report';

/** Android lists each kind by name in its settings. On iOS this does nothing. */
async function nameChannel(kind: PhoneNotification['kind']): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(kind, {
    name: i18n.t(`notifications.${kind}.label`),
    importance: isUrgent(kind) ? HIGH : DEFAULT,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  readPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async askPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await Promise.all([nameChannel('alarm'), nameChannel('report')]);
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  openSystemSettings: () => Linking.openSettings(),
  async post({ id, kind, title, body, path, at }) {
    await nameChannel(kind);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { path },
        sound: isUrgent(kind),
        interruptionLevel: isUrgent(kind) ? 'timeSensitive' : 'active',
      },
      trigger:
        at === undefined
          ? { channelId: kind }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: kind },
    });
  },
  listScheduled: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
