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
  zoneChangeNote:
    'Alarms and heater timers keep their times, and will run by the clock of {{zone}}. A weekly one waits for its next day if its time has passed there, and runs again if it is still to come.',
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
