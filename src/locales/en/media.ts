export const media = {
  photo: 'Photo',
  video: 'Video',
  kindNames: { image: 'photo', video: 'video', voice: 'voice note', file: 'file' },
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',

  download: 'Download {{name}}',
  downloadWithSize: 'Download {{name}}, {{size}}',
  cancelDownload: 'Cancel downloading {{name}}',
  retryDownload: 'Retry downloading {{name}}',
  downloadFailed: "Couldn't download",
  unavailable: 'No longer available',
  shareFailed: "Couldn't share this",
  openFailed: "Couldn't open this file",

  viewer: 'Photos and videos',
  previous: 'Previous',
  position: '{{position}} of {{itemCount}}',
  zoom: 'Zoom',

  pickerFailed: "Couldn't get that from your phone. Please try again.",
  selectionLimit: 'You can choose up to {{selectionLimit}} at a time',
  videoOverSeconds: 'Videos can be up to {{seconds}} seconds long here',
  permissionDenied: {
    camera: 'Camera access is off. Turn it on to take photos and videos.',
    gallery: 'Photo access is off. Turn it on to choose from your gallery.',
    both: 'Camera and photo access are off. Turn them on to share photos and videos.',
  },
} as const;
