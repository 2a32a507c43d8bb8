/** Keyed by the `code` of an API error. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network: 'Waiting for network',
  timeout: 'This is taking too long. Please try again.',
  not_found: 'This is no longer available',
  rate_limited: 'Too many attempts. Please wait a moment.',
  invalid_input: 'Please check what you entered',

  admins_only: 'Only admins can send messages here',
  cannot_message_user: "You can't message this user",
  change_window_expired: 'Messages can only be changed within an hour of sending',
  message_deleted: 'This message was deleted',
  not_allowed: "You don't have permission to do that",
  not_member: "You're no longer in this group",
  reply_unavailable: 'The message you replied to is no longer available',
  send_expired: "Couldn't be sent for 24 hours",
  source_unavailable: 'The original message is no longer available',
  sticker_not_owned: "You don't have this sticker pack",
  storage_failed: "Couldn't save this on your phone. Free up some space and try again.",
  story_unavailable: 'This story is no longer available',
  upload_failed: "Couldn't upload this file",

  already_friends: "You're already friends",
} as const;
