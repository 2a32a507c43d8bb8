import { useEffect, useEffectEvent, useRef } from 'react';

import { useFileActions } from '@/hooks/media/useFileActions';
import { useMediaFile, type MediaFileDownload } from '@/hooks/media/useMediaFile';
import type { Media } from '@/services/media';

/** A file's download. One that the user started opens in the system viewer when it completes. */
export function useOpenFile(media: Media): MediaFileDownload & { openFile: () => void } {
  const download = useMediaFile(media);
  const actions = useFileActions();
  // An id, because a list can reuse the component for another message.
  const requestedIdRef = useRef<string>(null);
  const { uri } = download;

  function openFile() {
    if (uri) actions.openFile(media, uri);
  }

  const openRequestedFile = useEffectEvent(() => {
    if (requestedIdRef.current === media.id) openFile();
    requestedIdRef.current = null;
  });
  const isDownloading = download.status === 'downloading';
  useEffect(() => {
    if (!isDownloading) openRequestedFile();
  }, [isDownloading]);

  return {
    ...download,
    openFile,
    startDownload() {
      requestedIdRef.current = media.id;
      download.startDownload();
    },
  };
}
