export const auth = {
  tagline: 'Chats, stories and everyday moments with the people you know.',
  sampleQuestion: 'Sunday at ours?',
  sampleAnswer: "We'll bring dessert",
  legalNote:
    'By continuing you accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
  createAccount: 'Create account',
  signIn: 'Sign in',

  email: 'Email',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordHint: 'At least {{count}} characters',
  displayName: 'Display name',
  handle: 'Handle',
  handleHint: 'Friends use this to find you',

  emailRequired: 'Enter your email',
  emailInvalid: 'Enter an email like name@example.com',
  passwordRequired: 'Enter your password',
  tooShort: 'Use at least {{count}} characters',
  tooLong: 'Use at most {{count}} characters',
  displayNameRequired: 'Enter your name',
  handleRequired: 'Choose a handle',
  handleInvalid: 'Use only a–z, 0–9 and _',
  codeRequired: 'Enter the {{count}}-digit code',

  signUpTitle: 'Join Kinloop',
  signUpMessage: 'It takes less than a minute.',
  signInTitle: 'Welcome back',
  signInMessage: 'Sign in to pick up where you left off.',
  forgotPassword: 'Forgot password?',
  useCode: 'Email me a code instead',

  requestCodeTitle: 'Continue with a code',
  requestCodeMessage: "We'll email you a code. You won't need a password.",
  sendCode: 'Send code',
  enterCodeTitle: 'Check your email',
  codeSentTo: 'Enter the code that we sent to',
  code: 'One-time code',
  editEmail: 'Edit email',
  resendCode: 'Resend code',
  resendCountdown: 'Resend code in {{count}} s',
  codeResent: 'We sent a new code',

  chooseHandleTitle: 'Introduce yourself',
  chooseHandleMessage: "You're new here. Choose how friends will see you.",
  forgotPasswordTitle: 'Forgot your password?',
  forgotPasswordMessage: "We'll email you a code so that you can choose a new one.",
  resetPassword: 'Reset password',

  confirmPromptTitle: 'Confirm your email',
  confirmPromptDismiss: 'Not now',
  confirmEmailMessage:
    "It's how you get back in if you forget your password. If there's a typo, correct it here.",
  emailConfirmed: 'Email confirmed',

  signedOutNotice: "You've been signed out. Sign in to continue.",
  storageFailureNotice:
    "Kinloop couldn't read its data on this phone. Reopen the app or sign in again.",
  deletionNotice: 'Your account will be erased on {{date}}. Sign in before then to keep it.',
  restoredNotice: 'Welcome back! Your account is restored.',
} as const;
