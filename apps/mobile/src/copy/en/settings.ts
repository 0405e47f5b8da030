export const settings = {
  title: 'Settings',
  language: 'Language',
  mattress: 'Mattress',
  name: 'Name',
  nameInvalid: 'Please enter a name of at most {{max}} characters.',
  timeZone: 'Time zone',
  timeZoneHint: 'Such as Asia/Tokyo. Alarms keep their times and ring by the new zone’s clock.',
  timeZoneInvalid: 'We don’t know that time zone. It is written like Asia/Tokyo.',
  usePhoneZone: 'Use this phone’s zone, {{zone}}',
  serial: 'Serial number',
  firmware: 'Firmware',
  account: 'Account',
} as const;
