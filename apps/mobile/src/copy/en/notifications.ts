export const notifications = {
  title: 'Notifications',
  alarm: {
    label: 'Alarm',
    detail: 'At each alarm’s time, as a backup',
    title: 'Time to wake up',
    body: 'Your mattress alarm is set for now.',
    notHeld: 'Your mattress may not have this alarm, so it may not ring.',
    snoozeOver: 'Your snooze is over.',
  },
  report: {
    label: 'Report ready',
    detail: 'Silently, when the app finds a new report',
    title: 'Your sleep report is ready',
    body: 'See how you slept on {{night}}.',
  },
  unsent: {
    label: 'Changes not sent',
    title: 'Your schedule change hasn’t been sent',
    body: 'The mattress doesn’t have it yet. Opening the app with a connection sends it.',
  },
  missing: {
    label: 'Alarms not on the mattress',
    title: 'Your {{time}} alarm hasn’t reached the mattress',
    body: 'The mattress can’t ring it until it does. Open the app to see why.',
  },
  refused: {
    title: 'Your {{time}} alarm wasn’t saved',
    body: 'It won’t ring. Open the app to see why.',
  },
  failed: {
    stop: 'The mattress’s alarm couldn’t be stopped',
    snooze: 'The mattress’s alarm couldn’t be snoozed',
    offline: 'The mattress is offline, so it can’t be controlled from here.',
    noAnswer: 'There was no answer. You can try again in the app.',
    laterAlarm: 'That notification was for an earlier alarm. Tap here for the current one.',
  },
  offer: {
    title: 'Notify this phone too?',
    body: 'It backs up your alarms, in case the mattress can’t ring.',
    accept: 'Notify me',
    decline: 'No thanks',
    accepted: 'This phone will notify you at each alarm',
    refused: 'Notifications weren’t allowed. Settings shows how to allow them.',
  },
  whenShut:
    'While the app is closed, your phone chooses when it may send changes and look for news. That can take hours, or not happen at all. Silent mode and Do Not Disturb can mute notifications.',
  onlyWhileOpen: 'In a browser, notifications come only while this page is open.',
  muted: 'Alarm notifications will make no sound',
  allowSound:
    'They are silenced or blocked in your phone’s settings. The mattress alarm rings either way.',
  blocked: 'Notifications are turned off for this app',
  allowOnPhone:
    'To get them, open your phone’s settings, choose Notifications and allow them. The mattress alarm rings either way.',
  allowInBrowser:
    'To get them, allow notifications in your browser’s settings for this site. The mattress alarm rings either way.',
  openSettings: 'Open the phone’s settings',
} as const;
