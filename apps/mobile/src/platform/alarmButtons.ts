import { DEFAULT_SNOOZE_MIN } from '@smart-mattress/domain';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '@/copy';

import type { AlarmButtonPress } from './notifier.typings';

const CATEGORY = 'alarm';
const TASK = 'alarm-buttons';

/** Names Snooze and Stop in the present language. Resolves to the category that has them. */
export async function prepareAlarmButtons(): Promise<string> {
  // On iOS, Expo reports a press as handled at once, so an app that stayed shut could make no call.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  const snooze = i18n.t('control.alarm.snooze', { minutes: DEFAULT_SNOOZE_MIN });
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    { identifier: 'snooze', buttonTitle: snooze, options },
    { identifier: 'stop', buttonTitle: i18n.t('control.alarm.stop'), options },
  ]);
  return CATEGORY;
}

/** Reports each press once, the one that started the app included. Call it as the script loads. */
export function onAlarmButton(listener: (press: AlarmButtonPress) => Promise<void>): void {
  // Android gives a press to both the task and the listener, and the task must wait for the work.
  const presses = new Map<string, Promise<void>>();

  async function report(response: Notifications.NotificationResponse | null): Promise<void> {
    const button = response?.actionIdentifier;
    if (!response || (button !== 'stop' && button !== 'snooze')) return;
    Notifications.clearLastNotificationResponse();
    const { identifier: id, content } = response.notification.request;
    const key = `${button} ${id}`;
    const notification = { id, title: content.title ?? '' };
    if (!presses.has(key)) presses.set(key, listener({ button, notification }));
    await presses.get(key);
  }

  if (Platform.OS === 'android') {
    defineTask<Notifications.NotificationResponse>(TASK, ({ data }) => report(data));
    void Notifications.registerTaskAsync(TASK);
  }
  Notifications.addNotificationResponseReceivedListener(report);
  void report(Notifications.getLastNotificationResponse());
}
