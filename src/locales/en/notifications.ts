export const notifications = {
  title: 'Notifications',
  openSettings: 'Notification settings',
  dismissBanner: 'Dismiss notification',
  turnOn: 'Turn on notifications',
  promptMessage: 'Know when friends write to you.',
  promptDismiss: 'Not now',
  permissionUndetermined: "Kinloop needs your permission to notify you while it isn't open.",
  permissionDenied:
    "Notifications are off for Kinloop in your phone's settings, so you won't get any of these.",
  typesTitle: 'Notify me about',
  typesFooter:
    'These apply on all your devices. To silence one chat, mute it. Comments, likes and friend requests always appear in Activity.',
  types: {
    dm: { label: 'Messages', description: 'Chats, groups and friend requests' },
    comments: { label: 'Comments', description: 'On your posts' },
    reactions: { label: 'Likes and reactions', description: 'On your posts and stories' },
    stories: { label: 'Stories', description: 'When a friend adds one' },
  },
  activity: {
    title: 'Activity',
    titleWithCount: 'Activity, {{count}} new',
    new: 'New',
    earlier: 'Earlier',
    decline: 'Decline',
    emptyTitle: 'No activity yet',
    emptyMessage: 'Comments, likes, story reactions and friend requests will appear here.',
    actions: {
      comment: 'commented on your post',
      like: 'liked your post',
      storyReaction: 'reacted {{reaction}} to your story',
      friendRequest: 'sent you a friend request',
      friendshipAccepted: 'and you are now friends',
    },
  },
} as const;
