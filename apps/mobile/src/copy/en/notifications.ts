export const notifications = {
  title: 'Notifications',
  alarm: {
    label: 'Alarm',
    detail: 'When your mattress alarm is due',
    title: 'Time to wake up',
    body: 'Your mattress alarm is set for now. Open the app to stop or snooze it.',
  },
  report: {
    label: 'Report ready',
    detail: 'When a new report reaches the open app',
    title: 'Your sleep report is ready',
    body: 'See how you slept on {{night}}.',
  },
  unsent: {
    label: 'Changes not sent',
    title: 'Your schedule change hasn’t been sent',
    body: 'The mattress doesn’t have it yet. Opening the app with a connection sends it.',
  },
  blocked: 'Notifications are turned off for this app',
  allowOnPhone:
    'To get them, open your phone’s settings, choose Notifications and allow them. The mattress alarm rings either way.',
  allowInBrowser:
    'To get them, allow notifications in your browser’s settings for this site. The mattress alarm rings either way.',
  openSettings: 'Open the phone’s settings',
} as const;
