export const shell = {
  closeMenu: 'Close the menu',
  phoneOffline: 'This phone is offline',
  serverUnreachable: 'The server can’t be reached',
  slow: 'The connection is slow',
  partlyFailing: 'Some things couldn’t be updated',
  showingSaved: 'Showing what was last saved here.',
  editsQueued:
    'Your changes are saved here but not sent yet. They are sent when the app is open and online.',
  refused: {
    scheduleEdits: 'A change to a schedule wasn’t saved',
    deviceEdits: 'The mattress’s new name wasn’t saved',
    away: 'A change to your away dates wasn’t saved',
    accountEdits: 'A change to your goal wasn’t saved',
    locale: 'Your language wasn’t saved to your account',
    checkIns: 'Your morning rating wasn’t saved',
    corrections: 'Your correction of a night wasn’t saved',
    wishEdits: 'A change to a wish wasn’t saved',
    awayMarks: 'A change to your nights away wasn’t saved',
    earlierMattress: 'It was for a mattress that is no longer linked.',
  },
  waiting: 'The app will open as soon as it can connect.',
  crashed: 'This screen ran into a problem',
  crashedHelp: 'Your alarms and your data are not affected.',
  cannotStart: 'The app can’t start',
  problems: {
    storage: 'Its storage on this phone couldn’t be opened. Freeing some space may help.',
    otherTab:
      'The browser’s storage couldn’t be opened. If the app is open in another tab, please close that one. A private window may have no storage.',
    insecurePage:
      'Browsers give storage only to secure pages. Please open it at localhost or over HTTPS.',
    serverAddress:
      'This build has no secure server address. It needs to be built with an https:// address in EXPO_PUBLIC_SERVER_URL.',
    newerData: 'The data on this phone was saved by a newer version. Please update the app.',
  },
} as const;
