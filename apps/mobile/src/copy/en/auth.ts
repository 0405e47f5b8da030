export const auth = {
  title: 'Sign in',
  welcome: 'Sign in with your membership account.',
  email: 'Email',
  password: 'Password',
  emailInvalid: 'Please enter your email, such as name@example.com.',
  passwordMissing: 'Please enter your password.',
  expired: 'Please sign in again. Any unsent changes are kept and will be sent then.',
  joinNote: 'Not a member yet? You can join on the maker’s website.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutAnyway: 'Sign out anyway',
  signOutUnsent_one:
    '{{count}} change has not been sent yet and will be lost. The mattress keeps the alarms it has now.',
  signOutUnsent_other:
    '{{count}} changes have not been sent yet and will be lost. The mattress keeps the alarms it has now.',
  signOutLapsed:
    'The reports saved on this phone will be removed. You can read them again once your plan is active.',
  lockedOut_one: 'There have been too many tries. You can try again in {{count}} minute.',
  lockedOut_other: 'There have been too many tries. You can try again in {{count}} minutes.',
  pages: {
    join: 'Join or renew the plan',
    passwordReset: 'Reset your password',
    help: 'Help and account closure',
    notOpened: 'The page couldn’t be opened. Its address is {{url}}',
  },
  membership: {
    title: 'Membership required',
    message:
      'The app needs an active plan. You can join or renew on the maker’s website, then check again here.',
    recheck: 'Recheck',
    stillInactive: 'The plan for {{email}} isn’t active yet.',
    unsent:
      'Your last schedule changes haven’t reached the mattress. They will be sent once the plan is active.',
    savedReports: 'Read saved reports',
    alarmsRunning:
      'Your mattress still runs the alarms and heater timers that it holds. Unlinking it stops them.',
    stopAlarms: 'Unlink and stop alarms',
  },
} as const;
