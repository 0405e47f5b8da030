export const link = {
  title: 'Link your mattress',
  intro: 'Plug in the controller and connect it to Wi-Fi. It then shows a pairing code.',
  serial: 'Serial number',
  serialHint: '12 letters and digits, printed on the controller',
  serialInvalid: 'The serial number has 12 letters and digits.',
  code: 'Pairing code',
  codeHint: '6 digits, shown on the controller',
  codeInvalid: 'The pairing code has 6 digits.',
  submit: 'Link',
  linked: 'Your mattress is linked',
  alreadyLinked:
    'This mattress is already linked to another account. Its last owner can unlink it, or the maker’s support can release it.',
  pastReports: 'Read past reports',
  unlink: 'Unlink the mattress',
  unlinkTitle: 'Unlink the mattress?',
  unlinkNote:
    'Its alarms and heater timers will be removed. Your reports, points and comments stay with your account.',
  unlinkOffline:
    'The mattress is offline, so it keeps its alarms and will still ring until it reconnects.',
  unlinkConfirm: 'Unlink',
} as const;
