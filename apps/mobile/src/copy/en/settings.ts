export const settings = {
  title: 'Settings',
  language: 'Language',
  mattress: 'Mattress',
  name: 'Name',
  nameInvalid: 'Please enter a name of at most {{max}} characters.',
  timeZone: 'Time zone',
  zoneSearch: 'City or country',
  zoneNoMatch: 'No zone matches. The country or a large city nearby may find it.',
  zoneMore: 'These are the first {{shown}} of {{all}} zones. Typing narrows the list.',
  zoneCurrent: 'Current',
  zoneChangeNote: 'Alarms and heater timers keep their times, and will run by this zone’s clock.',
  zoneWeeklyNote:
    'If a weekly one’s time has passed there today, it waits for its next day. If it is still to come, it runs today, even a second time.',
  zoneChanged: 'The time zone is now {{zone}}.',
  zoneShift: {
    passedOver: 'The {{name}} of {{date}} is already past in this zone, and won’t run.',
    postponed:
      'The {{name}} of {{date}} is already past in this zone, and moves to the next {{time}}.',
    repeated:
      'The {{name}} of {{date}} is still to come in this zone, and runs even if it already has.',
  },
  zoneChooseAnother: 'Choose another zone',
  usePhoneZone: 'Use this phone’s zone, {{zone}}',
  serial: 'Serial number',
  firmware: 'Firmware',
  account: 'Account',
  version: 'App version {{version}}',
} as const;
