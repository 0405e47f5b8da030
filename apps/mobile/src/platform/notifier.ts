import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { prepareAlarmButtons } from './alarmButtons';
import { isAlarmChannelMuted, prepareChannel } from './notificationChannels';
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
const isUrgent = (kind: PhoneNotification['kind']): boolean =>
  kind === 'alarm' || kind === 'unsent';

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
    await Promise.all([prepareChannel('alarm'), prepareChannel('report')]);
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async isAlarmMuted() {
    if (Platform.OS === 'android') return isAlarmChannelMuted();
    return (await Notifications.getPermissionsAsync()).ios?.allowsSound === false;
  },
  openSystemSettings: () => Linking.openSettings(),
  async post({ id, kind, title, body, path, at }) {
    const channelId = await prepareChannel(kind);
    const buttons = kind === 'alarm' && { categoryIdentifier: await prepareAlarmButtons() };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { path },
        ...buttons,
        sound: isUrgent(kind),
        interruptionLevel: isUrgent(kind) ? 'timeSensitive' : 'active',
      },
      trigger:
        at === undefined
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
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
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
      const path = response.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
