/** Keyed by the `code` of an API error. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network: 'Waiting for network',
  timeout: 'This is taking too long. Please try again.',
  not_found: 'This is no longer available',
  rate_limited: 'Too many attempts. Please wait a moment.',
  invalid_input: 'Please check what you entered',

  already_friends: "You're already friends",
} as const;
