export const settings = {
  title: 'Settings',
  accountSection: 'Account',
  privacySection: 'Privacy and safety',
  preferencesSection: 'Preferences',
  aboutSection: 'About',
  version: 'Kinloop {{version}}',

  email: 'Email',
  emailUnconfirmed: 'Not confirmed',
  privacy: 'Privacy',
  blocked: 'Blocked people',
  notifications: 'Notifications',
  dataSaving: 'Data saving',
  stickers: 'Sticker store',
  support: 'Help and support',
  terms: 'Terms',
  privacyPolicy: 'Privacy Policy',

  signOut: 'Sign out',
  signOutTitle: 'Sign out of Kinloop?',
  signOutMessage: 'Your chats will be here when you sign in again. Drafts will be removed.',
  signOutUnsent_one: "1 message hasn't been sent yet. If you sign out now, it will be lost.",
  signOutUnsent_other:
    "{{count}} messages haven't been sent yet. If you sign out now, they will be lost.",

  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    footer: "System follows your phone's light or dark setting.",
  },

  password: {
    change: 'Change password',
    set: 'Set a password',
    changeMessage: 'Your other devices will be signed out.',
    setMessage: 'You can then sign in with this password or with an emailed code.',
    revokedMessage:
      "This email wasn't confirmed before, so we removed the old password and signed out other devices to keep the account yours. Choose a new password.",
    save: 'Save password',
    saved: 'Password saved',
  },

  devices: {
    title: 'Devices',
    current: 'This device',
    others: 'Other devices',
    unknown: 'Unknown device',
    noOthers: "You aren't signed in anywhere else.",
    footer: "Don't recognise a device? Sign it out, then change your password.",
    signedIn: 'Signed in {{date}}',
    activeToday: 'Active today',
    lastActive: 'Last active {{date}}',
    signOutDevice: 'Sign out {{name}}',
    signOutTitle: 'Sign out {{name}}?',
    signOutOthers: 'Sign out all other devices',
    signOutOthersTitle: 'Sign out all other devices?',
    signOutMessage: "You'll need your password or a code to sign in there again.",
  },

  export: {
    title: 'Export my data',
    message: 'You get one ZIP file with everything that you have shared on Kinloop.',
    profile: 'Your profile, settings and friends',
    posts: 'Your posts, comments and stories',
    messages: 'The messages that you sent',
    media: 'Your photos, videos, voice notes and files',
    note: 'The file can be large, so Wi-Fi is best. Stay on this screen until it finishes.',
    action: 'Export',
    fileName: 'Kinloop export {{date}}.zip',
  },

  deletion: {
    title: 'Delete account',
    heading: 'Delete your account?',
    hidden:
      "Your profile, posts, stories and comments will be hidden, and you'll be signed out everywhere. Groups that you own will pass to another member.",
    erased:
      'On {{date}} they will be erased for good, with your media, friends and sticker purchases. Messages that you sent will stay, under “Deleted user”.',
    cancel: 'Changed your mind? Sign in before then and your account comes back.',
    action: 'Delete my account',
    sendCode: 'Email me a code to confirm',
  },
} as const;
