import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/copy';

import type { PhoneNotification } from './notifier.typings';

type Kind = PhoneNotification['kind'];
type Channel = Omit<Notifications.NotificationChannelInput, 'name'> & { id: string };

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

/** Android fixes a channel's sound when it is created, so a change of sound needs a new id. */
const CHANNELS: Record<Kind, Channel> = {
  alarm: {
    id: 'wake-up',
    importance: HIGH,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 1000, 500, 1000, 500, 1000, 500, 1000, 500, 1000],
  },
  unsent: { id: 'unsent', importance: HIGH },
  // The background task may post these in the middle of the night.
  report: { id: 'report', importance: DEFAULT, sound: null },
  missing: { id: 'missing', importance: DEFAULT, sound: null },
};
const EARLIER_ALARM_CHANNEL = 'alarm';

/** Creates a kind's channel on Android, or renames it in the present language. Resolves to its id. */
export async function prepareChannel(kind: Kind): Promise<string> {
  const { id, ...channel } = CHANNELS[kind];
  if (Platform.OS !== 'android') return id;
  try {
    const name = i18n.t(`notifications.${kind}.label`);
    await Notifications.setNotificationChannelAsync(id, { ...channel, name });
    if (kind === 'alarm') await Notifications.deleteNotificationChannelAsync(EARLIER_ALARM_CHANNEL);
  } catch {
    // Expo Go can refuse. The notification then goes to Expo's fallback channel.
  }
  return id;
}

/** Android only. Below the default importance a channel is silent or blocked. */
export async function isAlarmChannelMuted(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS.alarm.id).catch(
    () => null,
  );
  return channel !== null && (channel.importance < DEFAULT || channel.sound === null);
}
