export const profile = {
  editProfile: 'Edit profile',
  settings: 'Settings',
  message: 'Message',
  block: 'Block',
  report: 'Report',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  blockedTitle: 'You blocked {{name}}',
  blockedMessage: "You can't see or message each other. They aren't told.",
  privateTitle: 'This profile is private',
  privateMessage: "{{name}} doesn't share it with you.",
  unavailableTitle: "This profile isn't available",
  unavailableMessage: 'It may be private, or the account may have been deleted.',
  deletedTitle: 'This account was deleted',
  deletedMessage: 'Its profile, posts and stories have been erased.',

  setupTitle: 'Set up your profile',
  setupMessage: 'A photo and a line about you help your friends find you.',
  displayName: 'Display name',
  bio: 'Bio',
  bioPlaceholder: 'A line about you',
  discardTitle: 'Discard your changes?',
  images: {
    avatar: { change: 'Change profile photo', title: 'Profile photo' },
    background: { change: 'Change background', title: 'Background' },
  },
  takePhoto: 'Take photo',
  chooseFromGallery: 'Choose from gallery',
  removePhoto: 'Remove photo',
  crop: {
    title: 'Move and scale',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    left: 'Move left',
    right: 'Move right',
    up: 'Move up',
    down: 'Move down',
  },

  visibility: { everyone: 'Everyone', friends: 'Friends', onlyMe: 'Only me' },
  privacy: {
    title: 'Privacy',
    profileVis: {
      title: 'Who can see my profile',
      footer:
        'With Friends, others find you only by your full handle. With Only me, nobody finds you or sees when you are online or typing.',
    },
    timelineVis: {
      title: 'Who can see my posts',
      footer: 'Applies to everything on your timeline, earlier posts too.',
    },
    storiesVis: {
      title: 'Who can see my stories',
      footer: "Everyone means people signed in to Kinloop whom you haven't blocked.",
    },
  },
  blocked: {
    title: 'Blocked people',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: 'You can block someone from their profile or from a chat.',
    footer: "Unblocking someone doesn't make you friends again.",
  },
} as const;
